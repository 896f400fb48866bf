import { format } from 'date-fns/format'
import { isValid } from 'date-fns/isValid'
import { parse } from 'date-fns/parse'
import type { ReactElement } from 'react'

import type { DatePickerProps } from '@/adapters/date-picker'
import { useActiveColorScheme } from '@/context/theme-context'

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }
const INPUT_LABELS = { date: 'Date picker', time: 'Time picker' }

/** The browser's date or time input, in place of the phone's picker. */
export function PreviewDatePicker({ mode, value, minimumDate, onChange }: DatePickerProps): ReactElement {
  const colorScheme = useActiveColorScheme()

  function changeValue(text: string): void {
    const date = parse(text, INPUT_FORMATS[mode], value)
    if (mode === 'date') date.setHours(value.getHours(), value.getMinutes())
    if (isValid(date)) onChange(date)
  }

  return (
    <input
      type={mode}
      aria-label={INPUT_LABELS[mode]}
      value={format(value, INPUT_FORMATS[mode])}
      min={minimumDate && format(minimumDate, INPUT_FORMATS[mode])}
      onChange={(event) => changeValue(event.target.value)}
      className='h-12 rounded-xl bg-surface-muted px-3.5 text-body text-text'
      style={{ colorScheme }}
    />
  )
}
