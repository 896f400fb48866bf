import { parseTextBlocks } from './text-blocks'

it.each([
  ['- Roses', '•'],
  ['* Roses', '•'],
  ['12. Roses', '12.']
])('parses %j as a list item', (source, marker) => {
  expect(parseTextBlocks(source)).toEqual([{ kind: 'listItem', marker, text: 'Roses' }])
})

it('joins consecutive quoted lines', () => {
  expect(parseTextBlocks('Card:\r\n> Happy birthday\r\n> Love, Ana\r\nThanks')).toMatchObject([
    { kind: 'paragraph', text: 'Card:' },
    { kind: 'quote', text: 'Happy birthday\nLove, Ana' },
    { kind: 'paragraph', text: 'Thanks' }
  ])
})

it.each(['', 'One\n\nTwo', '-5 degrees', '*Sale* today', '1.5 kg', '2027. What a year', '- ', '```\n- code\n```'])(
  'keeps %j as one paragraph',
  (source) => {
    expect(parseTextBlocks(source)).toEqual([{ kind: 'paragraph', marker: '', text: source }])
  }
)
