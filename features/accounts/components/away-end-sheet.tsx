import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DueTimeForm } from '@/components/common/due-time-form'
import { Sheet } from '@/components/ui/sheet'

interface AwayEndSheetProps {
  awayUntil: string | null
  onSelect: (awayUntil: string | null) => void
  onClose: () => void
}

export function AwayEndSheet({ awayUntil, onSelect, onClose }: AwayEndSheetProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])

  function selectEnd(timestamp: string | null): void {
    onClose()
    onSelect(timestamp)
  }

  return (
    <Sheet isOpen title={t('availability.until')} onClose={onClose}>
      <DueTimeForm
        savedTimestamp={awayUntil}
        saveLabel={t('common:actions.save')}
        clearLabel={t('availability.noEnd')}
        pastTimeError={t('availability.pastTime')}
        onSubmit={selectEnd}
      />
    </Sheet>
  )
}
