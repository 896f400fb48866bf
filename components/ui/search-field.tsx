import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useThemeColors } from '@/context/theme-context'
import { MAX_QUERY_LENGTH } from '@/lib/text/text-search'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon } from './icon'
import { IconButton } from './icon-button'
import { TextInput, type TextInputProps } from './text-input'

const VARIANTS = {
  header: { background: 'bg-header-field', text: 'onHeader', secondary: 'onHeader' },
  plain: { background: 'bg-surface-muted', text: 'text', secondary: 'textMuted' }
} as const

interface SearchFieldProps extends TextInputProps {
  value: string
  onChangeText: (text: string) => void
  /** Also the label for screen readers. */
  placeholder: string
  variant?: keyof typeof VARIANTS
}

export function SearchField({ variant = 'plain', className, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const colors = useThemeColors()
  const { background, text, secondary } = VARIANTS[variant]

  return (
    <View className={mergeClassNames('min-h-11 flex-row items-center gap-2 rounded-xl ps-3', background, className)}>
      <Icon name='search-outline' size={20} color={secondary} />
      <TextInput
        role='searchbox'
        aria-label={inputProps.placeholder}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        maxLength={MAX_QUERY_LENGTH}
        color={text}
        placeholderColor={secondary}
        selectionColor={variant === 'header' ? colors.headerSelection : undefined}
        className='flex-1 self-stretch py-2'
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon='close-circle'
          iconSize={18}
          color={secondary}
          label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  )
}
