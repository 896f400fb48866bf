import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { AiAvailability } from '@/adapters/local-ai'
import { ListRow } from '@/components/ui/list-row'
import { Spinner } from '@/components/ui/spinner'
import { Tag } from '@/components/ui/tag'
import { TextButton } from '@/components/ui/text-button'
import { useAdapters } from '@/context/adapters-context'

import { useAiAvailability } from '../hooks/use-ai-availability'

type RowStatus = AiAvailability | 'checking' | 'checkFailed' | 'downloadFailed'

export function AiStatusRow(): ReactElement {
  const { t } = useTranslation(['ai', 'common'])
  const { localAI } = useAdapters()
  const availability = useAiAvailability()
  const download = useMutation({
    mutationFn: () => localAI.downloadModel(),
    onSettled: () => availability.refetch(),
    meta: { hasInlineError: true }
  })

  function getStatus(): RowStatus {
    if (download.isPending) return 'downloading'
    if (download.isError && availability.data === 'downloadable') return 'downloadFailed'
    return availability.data ?? (availability.isError ? 'checkFailed' : 'checking')
  }

  function renderControl(status: RowStatus): ReactElement {
    switch (status) {
      case 'available':
        return <Tag label={t('settings.ready')} tone='success' />
      case 'checking':
      case 'downloading':
        return <Spinner color='aiText' />
      case 'downloadable':
      case 'downloadFailed':
        return <TextButton label={t('settings.download')} onPress={download.mutate} />
      case 'checkFailed':
        return <TextButton label={t('common:actions.retry')} onPress={() => void availability.refetch()} />
      case 'disabled':
        return <Tag label={t('settings.off')} />
      default:
        return <Tag label={t('settings.unavailable')} />
    }
  }

  const status = getStatus()
  return (
    <ListRow
      icon='sparkles'
      iconTone='ai'
      title={t('settings.title')}
      subtitle={t(`settings.status.${status}`)}
      control={renderControl(status)}
    />
  )
}
