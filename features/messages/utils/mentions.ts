import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { getFirstName } from '@/lib/text/first-name'
import { normalizeSearchText } from '@/lib/text/text-search'

/** An @ outside an email address or URL. It captures the text that may hold a name, up to the next @ or line break. */
const MENTION_PATTERN = /(?<![\p{L}\p{N}/])@([^@\n]{0,80})/gu
const WORD_END_PATTERN = /\S(?![\p{L}\p{M}\p{N}])/gu

export interface Mention {
  /** The UTF-16 index of the @. */
  start: number
  /** Exclusive. */
  end: number
  /** More than one only if teammates have the same full name. */
  members: TeamMember[]
}

/** The mention that the user is typing. */
export interface MentionInput {
  start: number
  query: string
}

function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/\s+/g, ' ')
}

/** Indexes each member by full name, and by first name unless a teammate shares it. */
function indexMembersByName(team: TeamMember[]): Map<string, TeamMember[]> {
  const membersByName = new Map<string, TeamMember[]>()
  for (const member of team) {
    const firstName = normalizeName(getFirstName(member.name))
    membersByName.set(firstName, membersByName.has(firstName) ? [] : [member])
  }
  for (const member of team) {
    const fullName = normalizeName(member.name.trim())
    membersByName.set(fullName, [...new Set(membersByName.get(fullName)).add(member)])
  }
  return membersByName
}

/** Finds each "@Full Name" and "@First" in `text`, whatever its case and accents. The longest name wins. */
export function findMentions(text: string, team: TeamMember[]): Mention[] {
  const membersByName = indexMembersByName(team)

  return Array.from(text.matchAll(MENTION_PATTERN)).flatMap(({ 1: followingText = '', index: start }) => {
    const candidates = Array.from(followingText.matchAll(WORD_END_PATTERN), (wordEnd) => {
      const name = followingText.slice(0, wordEnd.index + wordEnd[0].length)
      return { start, end: start + `@${name}`.length, members: membersByName.get(normalizeName(name)) ?? [] }
    })
    return candidates.findLast(({ members }) => members.length > 0) ?? []
  })
}

export function findMentionedMembers(text: string, team: TeamMember[]): TeamMember[] {
  return [...new Set(findMentions(text, team).flatMap(({ members }) => members))]
}

/** Returns the unfinished mention that ends at `cursorIndex`, or null. A space finishes a mention. */
export function findMentionInput(text: string, cursorIndex: number): MentionInput | null {
  const match = Array.from(text.slice(0, cursorIndex).matchAll(MENTION_PATTERN)).at(-1)
  if (!match || match.index + match[0].trimEnd().length !== cursorIndex) return null
  return { start: match.index, query: match[1] ?? '' }
}

/** Whether a word of the member's name starts with `query`. */
export function matchesMentionQuery({ name }: TeamMember, query: string): boolean {
  return ` ${normalizeName(name)}`.includes(` ${normalizeName(query)}`)
}

/** Replaces `input` with the full `name` and one space. */
export function completeMention(
  text: string,
  input: MentionInput,
  name: string
): { text: string; cursorIndex: number } {
  const head = `${text.slice(0, input.start)}@${name.trim()} `
  const tail = text.slice(input.start + `@${input.query}`.length).replace(/^ /, '')
  return { text: head + tail, cursorIndex: head.length }
}
