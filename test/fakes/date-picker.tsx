import { fireEvent, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import type { DatePickerProps } from '@/adapters/date-picker'

export function FakeDatePicker(_props: DatePickerProps) {
  return <View testID='date-picker' />
}

/** Confirms `date` in the open picker. `fireEvent` finds each handler on the `FakeDatePicker` element. */
export function pickDate(date: Date) {
  const picker = screen.getByTestId('date-picker')
  fireEvent(picker, 'change', date)
  fireEvent(picker, 'close')
}
