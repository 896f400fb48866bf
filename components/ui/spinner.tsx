import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import type { ColorToken } from '@/constants/colors'
import { useThemeColors } from '@/context/theme-context'

interface SpinnerProps {
  size?: 'small' | 'large'
  color?: ColorToken
}

export function Spinner({ size = 'small', color = 'actionText' }: SpinnerProps): ReactElement {
  const { t } = useTranslation()
  const colors = useThemeColors()
  return <ActivityIndicator size={size} color={colors[color]} aria-label={t('loading')} />
}
