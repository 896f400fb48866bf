import { completeMention, findMentionedMembers, findMentionInput, findMentions, matchesMentionQuery } from './mentions'

const TEAM = [
  { id: 'nora', name: 'Nora Bennett' },
  { id: 'jose', name: 'José Álvarez' },
  { id: 'sam-ortiz', name: 'Sam Ortiz' },
  { id: 'sam-lee', name: 'Sam Lee' },
  { id: 'layla', name: 'ليلى منصور' }
]

function findMentionedIds(text) {
  return findMentionedMembers(text, TEAM).map(({ id }) => id)
}

it.each([
  ['@Nora Bennett 10% off?', ['nora']],
  ['Thanks, @nora!', ['nora']],
  ['(@jose  alvarez)', ['jose']],
  ['@Sam Lee, @Sam Ortiz', ['sam-lee', 'sam-ortiz']],
  ['@Nora\n@Nora Bennett', ['nora']],
  ['شكرًا @ليلى', ['layla']]
])('finds the teammates in %j', (text, expectedIds) => {
  expect(findMentionedIds(text)).toEqual(expectedIds)
})

it.each(['shop@nora.example', 'https://social.example/@nora', '@Norah', '@ Nora', '@Sam', '3 @ $5'])(
  'finds no teammate in %j',
  (text) => {
    expect(findMentionedIds(text)).toEqual([])
  }
)

it('covers the whole name with one range', () => {
  expect(findMentions('Ask @Nora Bennett.', TEAM)).toMatchObject([{ start: 4, end: 17 }])
})

it.each([
  ['Thanks @', 8, { start: 7, query: '' }],
  ['Ask @No about it', 7, { start: 4, query: 'No' }],
  ['@Nora Bennett ', 14, null],
  ['shop@no', 7, null],
  ['', 5, null]
])('reads the unfinished mention of %j at index %i', (text, cursorIndex, expectedInput) => {
  expect(findMentionInput(text, cursorIndex)).toEqual(expectedInput)
})

it('matches a query against the start of any word of a name', () => {
  expect(TEAM.filter((member) => matchesMentionQuery(member, 'al'))).toMatchObject([{ id: 'jose' }])
})

it('completes a mention in the middle of a note', () => {
  expect(completeMention('Ask @No about it', { start: 4, query: 'No' }, 'Nora Bennett')).toEqual({
    text: 'Ask @Nora Bennett about it',
    cursorIndex: 18
  })
})
