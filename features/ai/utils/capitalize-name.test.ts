import { capitalizeName } from './capitalize-name'

it.each([
  ['maya collins', 'Maya Collins'],
  ['Maya collins', 'Maya Collins'],
  ['ÉLODIE MARTIN', 'Élodie Martin'],
  ["anne-marie o'neil", "Anne-Marie O'Neil"],
  ['José de la Cruz', 'José de la Cruz'],
  ['Ian McKay', 'Ian McKay']
])('capitalises "%s" as "%s"', (name, expected) => {
  expect(capitalizeName(name)).toBe(expected)
})
