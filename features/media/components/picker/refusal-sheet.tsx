import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { useFormatter } from '@/hooks/use-formatter'

import { useMaxUploadBytes } from '../../hooks/use-max-upload-bytes'
import { MEDIA_ICONS } from '../../utils/media-origins'
import { BYTES_PER_MEGABYTE, getMaxSizeBytes, MAX_SIZE_BYTES } from '../../utils/media-type'
import type { Refusal } from '../../utils/prepare-file'

interface RefusalSheetProps {
  refusals: Refusal[]
  onClose: () => void
}

/** Rounds up to one decimal, so a file just over a limit is not displayed as equal to it. */
function roundUpToMegabytes(sizeBytes: number): number {
  return Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10
}

export function RefusalSheet({ refusals, onClose }: RefusalSheetProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const { formatByteSize } = useFormatter()
  const maxUploadBytes = useMaxUploadBytes()

  function describeRefusal({ reason, type, sizeBytes }: Refusal): string {
    if (reason === 'wrongType') return t(`refusal.wrongType.${type}`)
    if (reason !== 'tooLarge') return t(`refusal.${reason}`)
    const size = t('common:size.megabytes', { size: roundUpToMegabytes(sizeBytes) })
    const limitBytes = getMaxSizeBytes(type, maxUploadBytes)
    const limitName = limitBytes < MAX_SIZE_BYTES[type] ? 'site' : type
    return t(`refusal.tooLarge.${limitName}`, { size, limit: formatByteSize(limitBytes) })
  }

  return (
    <Sheet isOpen={refusals.length > 0} onClose={onClose} title={t('refusal.title', { count: refusals.length })}>
      {refusals.map((refusal, index) => (
        <ListRow
          key={index}
          icon={MEDIA_ICONS[refusal.type]}
          iconTone='danger'
          title={refusal.fileName}
          subtitle={describeRefusal(refusal)}
        />
      ))}
      <Button variant='secondary' label={t('common:actions.close')} onPress={onClose} className='mx-4 mt-3' />
    </Sheet>
  )
}
