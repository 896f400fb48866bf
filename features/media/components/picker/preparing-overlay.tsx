import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { Overlay, Scrim } from '@/components/ui/overlay'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'

/** Most files are ready sooner, and then nothing appears. */
const APPEARANCE_DELAY_MS = 400

/** Covers the screen, so that a caption is not sent before its files are attached. */
export function PreparingOverlay({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('media')
  return (
    <Overlay onClose={onClose}>
      <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)} style={StyleSheet.absoluteFill}>
        <View className='flex-1 items-center justify-center'>
          <Scrim onPress={onClose} />
          <View className='flex-row items-center gap-3 rounded-3xl bg-surface-elevated px-6 py-4'>
            <Spinner />
            <Text variant='preview'>{t('picker.preparing')}</Text>
          </View>
        </View>
      </Animated.View>
    </Overlay>
  )
}
