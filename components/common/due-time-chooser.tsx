import { isSameMinute } from 'date-fns/isSameMinute'
import { startOfDay } from 'date-fns/startOfDay'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormatter } from '@/hooks/use-formatter'
import { type DueTimePreset, getDueTimePresets } from '@/lib/time/due-time-presets'
import { mergeClassNames } from '@/lib/ui/class-names'
import { playHaptic } from '@/lib/ui/haptics'

import { Pressable } from '../ui/pressable'
import { Text } from '../ui/text'
import { DateTimeField } from './date-time-field'

interface PresetButtonProps {
  preset: DueTimePreset
  isSelected: boolean
  onPress: () => void
}

function PresetButton({ preset, isSelected, onPress }: PresetButtonProps): ReactElement {
  const { t } = useTranslation()
  const { formatShortDate, formatTime, formatWeekday } = useFormatter()
  const label = t(`dueTime.${preset.name}`)
  // A week ahead, the weekday alone would read as today.
  const day = preset.name === 'nextWeek' ? formatShortDate(preset.date) : formatWeekday(preset.date)
  const timeText = t('day.withTime', { day, time: formatTime(preset.date) })

  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={timeText}
      onPress={onPress}
      className={mergeClassNames(
        'grow basis-2/5 rounded-xl px-3.5 py-2',
        isSelected ? 'bg-action-fill' : 'bg-surface-muted'
      )}
    >
      <Text variant='heading' color={isSelected ? 'onFill' : 'text'}>
        {label}
      </Text>
      <Text variant='label' color={isSelected ? 'onFill' : 'textMuted'} className='font-normal'>
        {timeText}
      </Text>
    </Pressable>
  )
}

interface DueTimeChooserProps {
  value: Date
  onChange: (date: Date) => void
  /** Receives a preset's time in place of `onChange`. */
  onSelectPreset?: (date: Date) => void
  error?: string
}

/** Chooses when a follow-up or reminder is due, from a preset or with the system's pickers. */
export function DueTimeChooser({ value, onChange, onSelectPreset, error }: DueTimeChooserProps): ReactElement {
  const { t } = useTranslation()
  // Fixed at mount, so that a selected preset stays selected as time passes.
  const [mountedAt] = useState(() => new Date())

  function selectPreset({ date }: DueTimePreset): void {
    playHaptic('selection')
    if (onSelectPreset) onSelectPreset(date)
    else onChange(date)
  }

  return (
    <View className='gap-4'>
      <View className='flex-row flex-wrap gap-2'>
        {getDueTimePresets(mountedAt).map((preset) => (
          <PresetButton
            key={preset.name}
            preset={preset}
            isSelected={isSameMinute(preset.date, value)}
            onPress={() => selectPreset(preset)}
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
