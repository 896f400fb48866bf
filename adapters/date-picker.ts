import type { ComponentType } from 'react'

export interface DatePickerProps {
  /** Which part of `value` is edited; the other part is kept. */
  mode: 'date' | 'time'
  value: Date
  minimumDate?: Date
  locale: string
  /** Null if the phone does not report its clock format. */
  uses24HourClock: boolean | null
  colorScheme: 'light' | 'dark'
  onChange: (date: Date) => void
  /** Called when the picker closes itself, as Android's dialog does. */
  onClose: () => void
}

/** The system's date or time picker, open while mounted: inline wheels on iOS and a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>
