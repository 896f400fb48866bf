import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DateTimeField } from '@/components/common/date-time-field'
import { Text } from '@/components/ui/text'

import type { QuietHours } from '../schemas/notification-settings.schema'
import { createTimeOfDay, getMinuteOfDay } from '../utils/quiet-hours'

interface QuietHoursFieldsProps {
  quietHours: QuietHours
  onChange: (quietHours: QuietHours) => void
}

export function QuietHoursFields({ quietHours, onChange }: QuietHoursFieldsProps): ReactElement {
  const { t } = useTranslation('notifications')

  return (
    <View className='gap-3 pb-4 pe-4 ps-16 pt-3'>
      {(['startMinute', 'endMinute'] as const).map((field) => (
        <DateTimeField
          key={field}
          label={t(`quietHours.${field}`)}
          mode='time'
          value={createTimeOfDay(quietHours[field])}
          onChange={(time) => onChange({ ...quietHours, [field]: getMinuteOfDay(time) })}
        />
      ))}
      {quietHours.startMinute === quietHours.endMinute && (
        <Text variant='footnote' color='textMuted'>
          {t('quietHours.allDay')}
        </Text>
      )}
    </View>
  )
}
