import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

import type { DatePicker, DatePickerProps } from '../date-picker'

function IosDatePicker({ mode, value, minimumDate, locale, colorScheme, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      display='spinner'
      value={value}
      minimumDate={minimumDate}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  )
}

// The library's Android component resets the open dialog whenever its props change, so this opens it once instead.
function AndroidDatePicker({ mode, value, minimumDate, uses24HourClock, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: uses24HourClock ?? undefined,
      onValueChange: (_event, date) => {
        onClose()
        onChange(date)
      },
      onDismiss: onClose
    })
  )

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])

  return null
}

export const NativeDatePicker: DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker
