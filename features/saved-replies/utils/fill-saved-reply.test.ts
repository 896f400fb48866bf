import { fillSavedReply } from './fill-saved-reply'

it.each([
  ['Hi {first_name}, thanks', 'Hi Maya, thanks'],
  ['Dear {name}. Bye, {first_name}!', 'Dear Maya Collins. Bye, Maya!'],
  ['Hi {{First Name}}', 'Hi Maya'],
  ['Use code {SPRING}', 'Use code {SPRING}']
])('fills %j as %j', (text, expectedText) => {
  expect(fillSavedReply(text, 'Maya Collins')).toBe(expectedText)
})

it.each([
  ['Hi {first_name}, thanks', 'Hi, thanks'],
  ['Thanks, {name}!', 'Thanks!'],
  ['{name}, we open at 9', 'we open at 9']
])('fills %j as %j for a contact without a name', (text, expectedText) => {
  expect(fillSavedReply(text, null)).toBe(expectedText)
})

it('inserts the name literally', () => {
  expect(fillSavedReply('Hi {name}', '$& {name}')).toBe('Hi $& {name}')
})
