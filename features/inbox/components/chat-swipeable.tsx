import { useRef, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useRecyclingState } from '@shopify/flash-list'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { mergeClassNames } from '@/lib/class-names'
import { playHaptic } from '@/lib/haptics'

interface SwipePanelProps {
  icon: IconName
  label: string
  /** The icon and label are left out until the first drag, which keeps scrolling cheap. */
  isRevealed: boolean
  className: string
}

function SwipePanel({ icon, label, isRevealed, className }: SwipePanelProps): ReactElement {
  return (
    <View aria-hidden className={mergeClassNames('w-32 items-center justify-center gap-1', className)}>
      {isRevealed && (
        <>
          <Icon name={icon} color='onFill' />
          <Text variant='label' color='onFill'>
            {label}
          </Text>
        </>
      )}
    </View>
  )
}

interface ChatSwipeableProps {
  chat: Chat
  isEnabled: boolean
  onFollowUp: () => void
  onToggleStatus: () => void
  children: ReactNode
}

/** A swipe to the right sets a follow-up; a swipe to the left closes or reopens the chat. */
export function ChatSwipeable({
  chat,
  isEnabled,
  onFollowUp,
  onToggleStatus,
  children
}: ChatSwipeableProps): ReactElement {
  const { t } = useTranslation('inbox')
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [chat.id])
  const isOpen = chat.status === 'open'

  function handleSwipe(direction: SwipeDirection): void {
    swipeableRef.current?.close()
    playHaptic('impact')
    if (direction === SwipeDirection.RIGHT) onFollowUp()
    else onToggleStatus()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={handleSwipe}
      renderLeftActions={() => (
        <SwipePanel
          icon='alarm-outline'
          label={t('actions.followUp')}
          isRevealed={isRevealed}
          className='bg-action-fill'
        />
      )}
      renderRightActions={() => (
        <SwipePanel
          icon={isOpen ? 'checkmark-circle-outline' : 'refresh-outline'}
          label={t(isOpen ? 'actions.close' : 'actions.reopen')}
          isRevealed={isRevealed}
          className='bg-success-fill'
        />
      )}
    >
      {children}
    </Swipeable>
  )
}
