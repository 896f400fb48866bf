import { type ReactElement, type ReactNode, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { type AccessibilityProps, Pressable, View } from 'react-native'

import { PhoneCountryContext } from '@/components/common/formatted-spans'
import { MatchOutline } from '@/features/chat-search/components/search/match-outline'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { parseFormattedText } from '@/lib/text/text-formatting'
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

function useHasNestedControls({ type, replyTo, referral, body }: TimelineMessage): boolean {
  const phoneCountry = useContext(PhoneCountryContext)
  if ((type !== 'text' && type !== 'note') || replyTo !== null || referral !== null) return true
  return parseFormattedText(body ?? '', phoneCountry).some(({ url }) => url !== undefined)
}

function createActionProps(label: string, onOpenActions: () => void): AccessibilityProps {
  return { accessible: true, accessibilityActions: [{ name: 'activate', label }], onAccessibilityAction: onOpenActions }
}

/** Lets a screen reader open the actions of a message that has controls of its own. */
export function MessageActionsTarget({ onOpenActions }: { onOpenActions: () => void }): ReactElement {
  const label = useTranslation('conversation').t('actions.title')
  return (
    <View
      {...createActionProps(label, onOpenActions)}
      role='button'
      aria-label={label}
      className='absolute bottom-0 h-1 w-full'
    />
  )
}

/** Opens a message's actions on a long press, and on a tap while the message can still be cancelled. */
export function MessagePressable({
  message,
  hasTranslation,
  onOpenActions,
  children
}: MessagePressableProps): ReactElement {
  const { t } = useTranslation('conversation')
  const hasNestedControls = useHasNestedControls(message)
  // VoiceOver cannot reach controls inside an accessible view, so such a bubble gets a separate element for its actions.
  const isGrouped = !hasNestedControls && !hasTranslation

  return (
    <Pressable
      {...(isGrouped ? createActionProps(t('actions.title'), onOpenActions) : { accessible: false })}
      hitSlop={HIT_SLOP}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={message.status === 'pending' ? ignoreDoubleTap(onOpenActions) : undefined}
      onLongPress={onOpenActions}
      className='active:opacity-80'
    >
      {children}
      <MatchOutline message={message} />
      {!isGrouped && <MessageActionsTarget onOpenActions={onOpenActions} />}
    </Pressable>
  )
}
