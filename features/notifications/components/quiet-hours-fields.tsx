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
    <View className='gap-2 pb-4 pe-4 ps-16 pt-3'>
      <View className='flex-row gap-3'>
        {(['startMinute', 'endMinute'] as const).map((field) => (
          <View key={field} className='flex-1'>
            <DateTimeField
              label={t(`quietHours.${field}`)}
              mode='time'
              value={createTimeOfDay(quietHours[field])}
              onChange={(time) => onChange({ ...quietHours, [field]: getMinuteOfDay(time) })}
            />
          </View>
        ))}
      </View>
      {quietHours.startMinute === quietHours.endMinute && (
        <Text variant='footnote' color='textMuted'>
          {t('quietHours.allDay')}
        </Text>
      )}
    </View>
  )
}
