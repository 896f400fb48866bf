import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { LocalNotification } from '@/adapters/notifier'
import { Avatar } from '@/components/ui/avatar'
import { IconButton } from '@/components/ui/icon-button'
import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { MAX_CONTENT_WIDTH_DP } from '@/constants/layout'
import { MENU_DURATION_MS, SCRIM_DURATION_MS } from '@/constants/motion'
import { useListPaneWidthDp } from '@/hooks/use-list-pane-width'
import { playHaptic } from '@/lib/ui/haptics'

import { useCardTopDp } from '../hooks/use-card-offset'

const CARD_DURATION_MS = 6000
const SWIPE_DISTANCE_DP = 12

interface NotificationCardProps {
  notification: LocalNotification
  onPress: () => void
  /** Called for the close button, an upward swipe and the end of the card's duration. */
  onClose: () => void
}

export function NotificationCard({ notification, onPress, onClose }: NotificationCardProps): ReactElement {
  const { t } = useTranslation('notifications')
  const insets = useSafeAreaInsets()
  const topDp = useCardTopDp() ?? insets.top
  const listPaneWidthDp = useListPaneWidthDp()
  const marginDp = Math.max(0, useWindowDimensions().width - listPaneWidthDp - MAX_CONTENT_WIDTH_DP) / 2
  const { kind, sourceId, accountLabel, title, body } = notification
  const label = t('card.label', { accountLabel, title, body })
  // A pan, because a swipe that is too slow for a fling would end as a press and open the chat.
  const swipeUp = Gesture.Pan().activeOffsetY(-SWIPE_DISTANCE_DP).runOnJS(true).onStart(onClose)
  const closeCard = useEffectEvent(onClose)

  // Once per appearance, so that a burst of messages does not vibrate for each.
  useEffect(() => playHaptic('impact'), [])

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label)
    const timer = setTimeout(closeCard, CARD_DURATION_MS)
    return () => clearTimeout(timer)
  }, [sourceId, label])

  return (
    <Animated.View
      entering={FadeInUp.duration(SCRIM_DURATION_MS)}
      exiting={FadeOut.duration(MENU_DURATION_MS)}
      style={{ position: 'absolute', top: topDp, start: listPaneWidthDp + marginDp, end: marginDp }}
    >
      <GestureDetector gesture={swipeUp}>
        <View className='mx-2 mt-1 flex-row items-center rounded-2xl border border-control-border/40 bg-surface-elevated shadow-lg'>
          <Pressable aria-label={label} onPress={onPress} className='flex-1 flex-row items-center gap-3 py-2.5 ps-3'>
            {kind === 'notice' ? (
              <IconCircle icon='alert-circle' tone='danger' size={44} iconSize={24} />
            ) : (
              <Avatar name={title} />
            )}
            <View className='flex-1'>
              <Text variant='caption' color='actionText' numberOfLines={1}>
                {accountLabel}
              </Text>
              <Text variant='heading' numberOfLines={1}>
                {title}
              </Text>
              <Text variant='footnote' color='textMuted' numberOfLines={2}>
                {body}
              </Text>
            </View>
          </Pressable>
          <IconButton icon='close' iconSize={20} color='textMuted' label={t('card.dismiss')} onPress={onClose} />
        </View>
      </GestureDetector>
    </Animated.View>
  )
}
