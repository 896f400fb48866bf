import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DueTimeChooser } from '@/components/common/due-time-chooser'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { useClock } from '@/hooks/use-clock'
import { getDefaultDueTime } from '@/lib/time/due-time-presets'

interface AwayEndSheetProps {
  awayUntil: string | null
  onSelect: (awayUntil: string | null) => void
  onClose: () => void
}

export function AwayEndSheet({ awayUntil, onSelect, onClose }: AwayEndSheetProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const [time, setTime] = useState(() => (awayUntil ? new Date(awayUntil) : getDefaultDueTime(Date.now())))
  const isPast = useClock((nowMs) => time.getTime() <= nowMs)

  function selectEnd(timestamp: string | null): void {
    onClose()
    onSelect(timestamp)
  }

  return (
    <Sheet isOpen title={t('availability.until')} onClose={onClose}>
      <View className='gap-3 px-4 pt-1'>
        <DueTimeChooser
          value={time}
          onChange={setTime}
          onSelectPreset={(date) => selectEnd(date.toISOString())}
          error={isPast ? t('availability.pastTime') : undefined}
        />
        <Button
          label={t('common:actions.save')}
          isDisabled={isPast}
          onPress={() => selectEnd(time.toISOString())}
          className='mt-2'
        />
        {awayUntil !== null && (
          <Button variant='secondary' label={t('availability.noEnd')} onPress={() => selectEnd(null)} />
        )}
      </View>
    </Sheet>
  )
}
