import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { usePermission } from '@/features/accounts/hooks/use-accounts'

import type { MediaSource } from '../schemas/media.schema'
import type { MediaOrigin } from '../utils/media-origins'
import { OriginSheet } from './picker/origin-sheet'

interface MediaSourceSheetProps {
  type: 'image' | 'video' | 'file'
  isOpen: boolean
  onClose: () => void
  onSelect: (source: MediaSource) => void
}

/** Picks one file of `type` from the phone or the library. Keep it mounted while closed, for the pickers it opens. */
export function MediaSourceSheet({ type, isOpen, onClose, onSelect }: MediaSourceSheetProps): ReactElement {
  const { t } = useTranslation('media')
  const canUseLibrary = usePermission('useMediaLibrary')
  const deviceOrigins: MediaOrigin[] = type === 'file' ? [type] : [type, 'camera']

  return (
    <OriginSheet
      title={t(`picker.title.${type}`)}
      type={type}
      origins={canUseLibrary ? [...deviceOrigins, 'library'] : deviceOrigins}
      isOpen={isOpen}
      onClose={onClose}
      onSelect={([source]) => source && onSelect(source)}
    />
  )
}
