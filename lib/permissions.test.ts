import { canViewChat } from './permissions'

it.each([
  ['admin', 'teammate', true],
  ['manager', 'teammate', true],
  ['agent', 'teammate', false],
  ['agent', 'me', true],
  ['agent', null, true],
  ['support', 'teammate', false],
  ['support', null, true]
] as const)('role %s can view a chat assigned to %s: %s', (role, assigneeId, expected) => {
  expect(canViewChat({ userId: 'me', role }, assigneeId)).toBe(expected)
})
