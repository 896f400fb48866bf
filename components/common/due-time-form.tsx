import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { useClock } from '@/hooks/use-clock'
import { getDefaultDueTime } from '@/lib/time/due-time-presets'

import { Button } from '../ui/button'
import { DueTimeChooser } from './due-time-chooser'

interface DueTimeFormProps {
  savedTimestamp: string | null
  saveLabel: string
  clearLabel: string
  pastTimeError: string
  /** Receives null if the user clears the time. */
  onSubmit: (timestamp: string | null) => void
}

function getInitialTime(savedTimestamp: string | null): Date {
  const isFuture = savedTimestamp !== null && Date.parse(savedTimestamp) > Date.now()
  return isFuture ? new Date(savedTimestamp) : getDefaultDueTime(Date.now())
}

/** Sets or clears a future time in a sheet. A preset is submitted at once. */
export function DueTimeForm({
  savedTimestamp,
  saveLabel,
  clearLabel,
  pastTimeError,
  onSubmit
}: DueTimeFormProps): ReactElement {
  const [time, setTime] = useState(() => getInitialTime(savedTimestamp))
  const isPast = useClock((nowMs) => time.getTime() <= nowMs)

  return (
    <View className='gap-3 px-4 pt-1'>
      <DueTimeChooser
        value={time}
        onChange={setTime}
        onSelectPreset={(date) => onSubmit(date.toISOString())}
        error={isPast ? pastTimeError : undefined}
      />
      <Button label={saveLabel} isDisabled={isPast} onPress={() => onSubmit(time.toISOString())} className='mt-2' />
      {savedTimestamp !== null && <Button variant='secondary' label={clearLabel} onPress={() => onSubmit(null)} />}
    </View>
  )
}
