import { mergeClassNames } from './class-names'

it.each([
  ['px-3.5', 'ps-1', 'pe-3.5 ps-1'],
  ['ps-1', 'px-4', 'ps-4 pe-4'],
  ['px-4', 'px-[18px]', 'ps-[18px] pe-[18px]'],
  ['-mx-2', 'me-auto', '-ms-2 me-auto']
])('merges %s and %s into one class for each edge', (baseClassName, className, expectedClassName) => {
  expect(mergeClassNames(baseClassName, className)).toBe(expectedClassName)
})

it('leaves other classes that contain "x-" unchanged', () => {
  expect(mergeClassNames('gap-x-2 max-w-full flex-1')).toBe('gap-x-2 max-w-full flex-1')
})
