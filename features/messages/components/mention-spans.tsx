import { Fragment, type ReactElement } from 'react'

import { TextSpan } from '@/components/ui/text'
import { useTeam } from '@/features/accounts/queries/use-queries'

import { findMentions } from '../utils/mentions'

/** A note's text, with the names of the teammates whom it notified highlighted. It belongs inside a `Text`. */
export function MentionSpans({ text, mentionedUserIds }: { text: string; mentionedUserIds: string[] }): ReactElement {
  const team = useTeam().data ?? []
  const mentions = findMentions(text, team).filter(({ members }) =>
    members.some(({ id }) => mentionedUserIds.includes(id))
  )

  return (
    <>
      {mentions.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(mentions[index - 1]?.end, start)}
          <TextSpan className='bg-note-accent/20 font-bold'>{text.slice(start, end)}</TextSpan>
        </Fragment>
      ))}
      {text.slice(mentions.at(-1)?.end)}
    </>
  )
}
