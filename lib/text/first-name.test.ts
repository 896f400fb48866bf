import { getFirstName } from './first-name'

it.each([
  [' Maya Collins ', 'Maya'],
  ['Dr. Amal Khan', 'Amal'],
  ['dr.Amal Khan', 'Amal'],
  ['Prof. Dr. Tom Becker', 'Tom'],
  ['Sra. María López', 'María'],
  ['Drª Ana Ribeiro', 'Ana'],
  ['د. أمل خان', 'أمل'],
  ['🌸 Maya', 'Maya'],
  ['Don Draper', 'Don'],
  ['J.R. Smith', 'J.R.'],
  ['Doctor', 'Doctor'],
  ['🌸', '🌸']
])('returns the first name of "%s" as %s', (fullName, expected) => {
  expect(getFirstName(fullName)).toBe(expected)
})
