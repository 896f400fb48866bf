import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon } from './icon'
import { Text } from './text'

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View accessible role='alert' aria-live='polite' className='flex-row gap-1.5'>
      <View className='pt-0.5'>
        <Icon name='alert-circle' size={14} color='dangerText' />
      </View>
      <Text variant='label' color='dangerText' className='flex-1'>
        {message}
      </Text>
    </View>
  )
}

export interface FieldProps {
  label: string
  error?: string
  /** Shown under the control while there is no error. */
  hint?: string
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode
  className?: string
  children: ReactNode
}

/** The label, hint and error around a form control. */
export function Field({ label, error, hint, labelAccessory, className, children }: FieldProps): ReactElement {
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <View className='flex-row items-end gap-2'>
        <Text variant='label' color='textMuted' className='flex-1'>
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant='label' color='textMuted' className='font-normal'>
          {hint}
        </Text>
      )}
    </View>
  )
}
