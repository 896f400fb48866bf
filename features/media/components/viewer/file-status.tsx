import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'

import { type MediaFile, useMediaFile } from '../../hooks/use-media-file'
import type { MediaSource } from '../../schemas/media.schema'
import { CenteredLayer } from '../centered-layer'

const FAILURE_ICONS = {
  offline: 'cloud-offline-outline',
  broken: 'alert-circle-outline',
  deleted: 'trash-outline'
} as const

/** The gallery captures every touch on its pages, so the current page's status is a layer above it. */
export function FileStatus({ file, type }: { file: MediaFile; type: 'image' | 'video' }): ReactElement | null {
  const { t } = useTranslation(['media', 'common'])
  const { status } = file
  if (status === 'ready') return null
  if (status === 'loading') {
    return (
      <CenteredLayer>
        <Spinner size='large' color='onFill' />
      </CenteredLayer>
    )
  }

  const messages = { offline: t('viewer.offline'), broken: t(`viewer.broken.${type}`), deleted: t(`deleted.${type}`) }
  return (
    <CenteredLayer>
      <Icon name={FAILURE_ICONS[status]} size={40} color='textMuted' />
      <Text className='px-8 text-center'>{messages[status]}</Text>
      {status !== 'deleted' && (
        <Button variant='secondary' label={t('common:actions.retry')} onPress={file.reloadFile} />
      )}
    </CenteredLayer>
  )
}

export function ImageStatus({ source }: { source: MediaSource }): ReactElement {
  return <FileStatus file={useMediaFile(source)} type='image' />
}
