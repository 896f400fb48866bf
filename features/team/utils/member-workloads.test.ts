import { listMemberWorkloads } from './member-workloads'

const TEAM = [{ id: 'nora' }, { id: 'sam' }]

it('puts the person with the most waiting chats first', () => {
  const items = [
    { userId: 'nora', openCount: 9, waitingCount: 1 },
    { userId: 'sam', openCount: 3, waitingCount: 2 }
  ]

  expect(listMemberWorkloads(items, TEAM)).toMatchObject([{ userId: 'sam' }, { userId: 'nora' }])
})

it('gives zero counts to a member whom the site omits', () => {
  expect(listMemberWorkloads([], TEAM)[0]).toMatchObject({ openCount: 0, waitingCount: 0 })
})

it('lists a former teammate who still has open chats', () => {
  const items = [{ userId: 'former', openCount: 2, waitingCount: 0 }]

  expect(listMemberWorkloads(items, TEAM)[0]).toMatchObject({ userId: 'former', member: undefined })
})
