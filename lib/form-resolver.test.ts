import * as z from 'zod'

import { createFormResolver } from './form-resolver'

const resolveForm = createFormResolver(
  z.object({
    name: z.string().trim().min(1, 'required').min(2, 'tooShort'),
    websites: z.array(z.string().startsWith('https:', 'notHttps'))
  })
)

function validateValues(values) {
  return resolveForm(values, undefined, { fields: {}, shouldUseNativeValidation: false })
}

it('returns the parsed values of a valid form', () => {
  expect(validateValues({ name: ' Ana ', websites: [] })).toEqual({ values: { name: 'Ana', websites: [] }, errors: {} })
})

it('reports the first issue of a field', () => {
  expect(validateValues({ name: '', websites: [] }).errors.name.message).toBe('required')
})

it('nests the error of an array item under its index', () => {
  const { errors } = validateValues({ name: 'Ana', websites: ['https://shop.example', 'shop.example'] })

  expect(errors.websites[1].message).toBe('notHttps')
})
