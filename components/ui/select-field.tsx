import type { ReactElement, ReactNode } from 'react'

import { mergeClassNames } from '@/lib/ui/class-names'

import { Field, type FieldProps } from './field'
import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { Text } from './text'

interface SelectFieldProps extends Pick<FieldProps, 'label' | 'error' | 'hint' | 'className'> {
  value: string | null
  placeholder?: string
  icon?: IconName
  leading?: ReactNode
  isExpanded?: boolean
  onPress: () => void
}

/** A form field that shows the current choice and opens a sheet or picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  leading,
  isExpanded = false,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={fieldProps.label}
        aria-valuetext={value ?? placeholder}
        aria-expanded={isExpanded}
        accessibilityHint={fieldProps.error}
        onPress={() => onPress()}
        className={mergeClassNames(
          'min-h-12 flex-row items-center gap-2 rounded-xl border border-control-border px-3.5 py-1.5',
          isExpanded && 'border-action-text',
          fieldProps.error !== undefined && 'border-danger-text'
        )}
      >
        {leading}
        {icon && <Icon name={icon} size={18} color='textMuted' />}
        <Text color={value === null ? 'textMuted' : 'text'} numberOfLines={2} className='flex-1'>
          {value ?? placeholder}
        </Text>
        <Icon name='chevron-down' size={16} color='textMuted' />
      </Pressable>
    </Field>
  )
}
