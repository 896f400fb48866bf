import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { getHitSlop } from '@/constants/layout'

import { BUTTON_SIZE_DP } from '../send-button'

export function SendVoiceButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('media')
  return (
    <Pressable aria-label={t('voice.send')} hitSlop={getHitSlop(BUTTON_SIZE_DP)} onPress={() => onPress()}>
      <IconCircle icon='send' tone='actionFill' size={BUTTON_SIZE_DP} iconSize={18} />
    </Pressable>
  )
}
