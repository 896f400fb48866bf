import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { THEME_MODES, type ThemeMode } from '@/constants/colors'
import { reportError } from '@/lib/error-reporter'
import { mergeClassNames } from '@/lib/ui/class-names'
import { playHaptic } from '@/lib/ui/haptics'

import { usePreferences, usePreferencesStore } from '../hooks/use-preferences'
import { ThemePreview } from './theme-preview'

function ThemeOption({ mode }: { mode: ThemeMode }): ReactElement {
  const { t } = useTranslation('settings')
  const { updatePreferences } = usePreferencesStore()
  const isSelected = usePreferences().themeMode === mode

  function selectTheme(): void {
    playHaptic('selection')
    updatePreferences({ themeMode: mode }).catch(reportError)
  }

  return (
    <Pressable accessibilityRole='radio' aria-checked={isSelected} onPress={selectTheme} className='flex-1 gap-1'>
      <View
        className={mergeClassNames(
          'rounded-2xl border-2 p-0.5',
          isSelected ? 'border-action-fill' : 'border-transparent'
        )}
      >
        <ThemePreview mode={mode} />
      </View>
      <View className='flex-row items-center justify-center gap-1'>
        {isSelected && <Icon name='checkmark-circle' size={16} color='actionText' />}
        <Text variant='label' color={isSelected ? 'actionText' : 'text'} className='shrink'>
          {t(`theme.${mode}`)}
        </Text>
      </View>
    </Pressable>
  )
}

export function ThemePicker(): ReactElement {
  const { t } = useTranslation('settings')

  return (
    <View role='radiogroup' aria-label={t('theme.title')} className='flex-row gap-1 p-3'>
      {THEME_MODES.map((mode) => (
        <ThemeOption key={mode} mode={mode} />
      ))}
    </View>
  )
}
