import { isSameMinute } from 'date-fns/isSameMinute'
import { startOfDay } from 'date-fns/startOfDay'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getDueTimePresets } from '@/lib/due-time-presets'

import { Chip } from '../ui/chip'
import { DateTimeField } from './date-time-field'

interface DueTimeChooserProps {
  value: Date
  onChange: (date: Date) => void
  error?: string
}

/** Chooses when a follow-up or reminder is due, from a preset or with the system's pickers. */
export function DueTimeChooser({ value, onChange, error }: DueTimeChooserProps): ReactElement {
  const { t } = useTranslation()
  // Fixed at mount, so that a selected preset stays selected as time passes.
  const [mountedAt] = useState(() => new Date())

  return (
    <View className='gap-4'>
      <View className='flex-row flex-wrap gap-2'>
        {getDueTimePresets(mountedAt).map(({ name, date }) => (
          <Chip
            key={name}
            label={t(`dueTime.${name}`)}
            isSelected={isSameMinute(date, value)}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
      <DateTimeField
        mode='date'
        label={t('dueTime.date')}
        value={value}
        minimumDate={startOfDay(mountedAt)}
        onChange={onChange}
      />
      <DateTimeField mode='time' label={t('dueTime.time')} value={value} error={error} onChange={onChange} />
    </View>
  )
}
