import { type ReactElement, useState } from 'react'
import { Keyboard, View } from 'react-native'

import type { DatePickerProps } from '@/adapters/date-picker'
import { useAdapters } from '@/context/adapters-context'
import { useActiveColorScheme } from '@/context/theme-context'
import { useFormatter } from '@/hooks/use-formatter'

import { SelectField } from '../ui/select-field'

interface DateTimeFieldProps extends Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'onChange'> {
  label: string
  error?: string
}

/** A field for the date or the time of `value`; pressing it opens the system's picker. */
export function DateTimeField({ label, error, ...pickerProps }: DateTimeFieldProps): ReactElement {
  const { DatePicker } = useAdapters()
  const { formatFullDate, formatTime, locale, uses24HourClock } = useFormatter()
  const colorScheme = useActiveColorScheme()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const isDateMode = pickerProps.mode === 'date'

  function togglePicker(): void {
    Keyboard.dismiss()
    setIsPickerOpen(!isPickerOpen)
  }

  return (
    <View className='gap-2'>
      <SelectField
        label={label}
        error={error}
        icon={isDateMode ? 'calendar-outline' : 'time-outline'}
        value={isDateMode ? formatFullDate(pickerProps.value) : formatTime(pickerProps.value)}
        isExpanded={isPickerOpen}
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <DatePicker
          {...pickerProps}
          locale={locale}
          uses24HourClock={uses24HourClock}
          colorScheme={colorScheme}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  )
}
