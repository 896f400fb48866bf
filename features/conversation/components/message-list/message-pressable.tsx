import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type AccessibilityProps, Pressable, View } from 'react-native'

import { MatchOutline } from '@/features/chat-search/components/search/match-outline'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { findWebLinks } from '@/lib/text/web-links'
import { ignoreDoubleTap } from '@/lib/ui/double-tap'

const LONG_PRESS_DELAY_MS = 350
/** Extends a one-line bubble to a 44 dp target. */
const HIT_SLOP = { top: 3, bottom: 3 }

interface MessagePressableProps {
  message: TimelineMessage
  /** A translation that fails shows a Retry button. */
  hasTranslation: boolean
  onOpenActions: () => void
  children: ReactNode
}

function hasNestedControls({ type, replyTo, body }: TimelineMessage): boolean {
  return (type !== 'text' && type !== 'note') || replyTo !== null || findWebLinks(body ?? '').length > 0
}

/** Opens a message's actions on a long press, and on a tap while the message can still be cancelled. */
export function MessagePressable({
  message,
  hasTranslation,
  onOpenActions,
  children
}: MessagePressableProps): ReactElement {
  const { t } = useTranslation('conversation')
  const label = t('actions.title')
  const actionProps: AccessibilityProps = {
    accessible: true,
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: onOpenActions
  }
  // VoiceOver cannot reach controls inside an accessible view, so such a bubble gets a separate element for its actions.
  const isGrouped = !hasNestedControls(message) && !hasTranslation

  return (
    <Pressable
      {...(isGrouped ? actionProps : { accessible: false })}
      hitSlop={HIT_SLOP}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={message.status === 'pending' ? ignoreDoubleTap(onOpenActions) : undefined}
      onLongPress={onOpenActions}
      className='active:opacity-80'
    >
      {children}
      <MatchOutline message={message} />
      {!isGrouped && (
        <View {...actionProps} role='button' aria-label={label} className='absolute bottom-0 h-1 w-full' />
      )}
    </Pressable>
  )
}
