import { getShortcutInput, searchSavedReplies } from './saved-reply-search'

const SAVED_REPLIES = [
  { id: '1', shortcut: 'thanks', text: 'Thank you!' },
  { id: '2', shortcut: 'hours', text: 'We open at 9.' },
  { id: '3', shortcut: 'delivery', text: 'Delivery takes two hours.' }
]

it.each([
  ['/', ''],
  ['/hou', 'hou'],
  ['/hours ', 'hours'],
  ['/ per stem', null],
  ['and/or', null],
  ['', null]
])('reads the draft %j as the shortcut input %j', (draftText, expectedInput) => {
  expect(getShortcutInput(draftText)).toBe(expectedInput)
})

it.each([
  ['', ['delivery', 'hours', 'thanks']],
  ['HOU', ['hours', 'delivery']],
  ['/thanks', ['thanks']]
])('for %j lists %j', (input, expectedShortcuts) => {
  expect(searchSavedReplies(SAVED_REPLIES, input).map((reply) => reply.shortcut)).toEqual(expectedShortcuts)
})
