import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { IconButton } from '@/components/ui/icon-button'
import { usePermission } from '@/features/accounts/hooks/use-accounts'

import { LibraryGrid } from '../components/library/library-grid'
import { SelectionHeader } from '../components/library/selection-header'
import { TypeChips } from '../components/library/type-chips'
import { UploadStrip } from '../components/library/upload-strip'
import { OriginSheet } from '../components/picker/origin-sheet'
import { useLibraryUploads } from '../hooks/use-library-uploads'
import { isLocalFile, type Media } from '../schemas/media.schema'
import { DEVICE_ORIGINS } from '../utils/media-origins'
import type { MediaType } from '../utils/media-type'
import { toggleSelection } from '../utils/selection'

export function MediaLibraryScreen(): ReactElement {
  const { t } = useTranslation('media')
  const canDelete = usePermission('deleteMedia')
  const uploads = useLibraryUploads()
  const [type, setType] = useState<MediaType | null>(null)
  const [selection, setSelection] = useState<Media[] | null>(null)
  const [isUploadSheetOpen, setIsUploadSheetOpen] = useState(false)

  const openUploadSheet = (): void => setIsUploadSheetOpen(true)
  const toggleItem = (item: Media): void => setSelection((items) => toggleSelection(items ?? [], item))

  const actions = (
    <>
      {canDelete && (
        <IconButton
          icon='checkmark-circle-outline'
          color='onHeader'
          label={t('library.selectItems')}
          onPress={() => setSelection([])}
        />
      )}
      <IconButton icon='cloud-upload-outline' color='onHeader' label={t('library.upload')} onPress={openUploadSheet} />
    </>
  )
  const header =
    selection === null ? (
      <Header title={t('library.title')} hasBackButton actions={actions} />
    ) : (
      <SelectionHeader selection={selection} onClose={() => setSelection(null)} />
    )

  return (
    <Screen header={header}>
      <TypeChips selectedType={type} onSelect={setType} />
      <UploadStrip />
      <LibraryGrid
        type={type}
        selection={selection}
        onToggleSelection={canDelete ? toggleItem : undefined}
        onUpload={openUploadSheet}
      />
      <OriginSheet
        title={t('library.uploadTitle')}
        origins={DEVICE_ORIGINS}
        isMultiple
        isOpen={isUploadSheetOpen}
        onClose={() => setIsUploadSheetOpen(false)}
        onSelect={(sources) => sources.filter(isLocalFile).forEach((file) => uploads.startUpload(file))}
      />
    </Screen>
  )
}
