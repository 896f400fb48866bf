import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { IconButton } from '@/components/ui/icon-button'
import { Tabs } from '@/components/ui/tabs'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useCapability } from '@/hooks/use-capability'

import { LibraryGrid } from '../components/library/library-grid'
import { SelectionHeader } from '../components/library/selection-header'
import { TypeChips } from '../components/library/type-chips'
import { UploadStrip } from '../components/library/upload-strip'
import { OriginSheet } from '../components/picker/origin-sheet'
import { useLibrarySelection } from '../hooks/use-library-selection'
import { useMediaLibrary } from '../queries/use-queries'
import { isLocalFile, LIBRARY_SOURCES, type LibrarySource } from '../schemas/media.schema'
import { useLibraryUploads } from '../store/library-uploads'
import { DEVICE_ORIGINS, MEDIA_ICONS } from '../utils/media-origins'
import type { MediaType } from '../utils/media-type'

export function MediaLibraryScreen(): ReactElement {
  const { t } = useTranslation('media')
  const canDelete = usePermission('deleteMedia')
  const uploads = useLibraryUploads()
  const hasSources = useCapability('media_sources')
  const [source, setSource] = useState<LibrarySource>('library')
  const [type, setType] = useState<MediaType | null>(null)
  const [isUploadSheetOpen, setIsUploadSheetOpen] = useState(false)
  const query = useMediaLibrary(source, type)
  const selection = useLibrarySelection(query.data ?? [])

  function changeFilter(nextSource: LibrarySource, nextType: MediaType | null): void {
    setSource(nextSource)
    setType(nextType)
    if (selection.items !== null) selection.startSelection()
  }

  function openUploadSheet(): void {
    setSource('library')
    setIsUploadSheetOpen(true)
  }

  const actions = (
    <>
      {canDelete && (
        <IconButton
          icon='checkmark-circle-outline'
          color='onHeader'
          label={t('library.selectItems')}
          onPress={selection.startSelection}
        />
      )}
      <IconButton icon='cloud-upload-outline' color='onHeader' label={t('library.upload')} onPress={openUploadSheet} />
    </>
  )
  const header =
    selection.items === null ? (
      <Header title={t('library.title')} hasBackButton actions={actions} />
    ) : (
      <SelectionHeader selection={selection.items} onClose={selection.endSelection} />
    )

  return (
    <Screen header={header}>
      {hasSources && (
        <Tabs
          tabs={LIBRARY_SOURCES}
          selectedTab={source}
          getLabel={(tab) => t(`library.sources.${tab}`)}
          onSelect={(nextSource) => changeFilter(nextSource, type)}
        />
      )}
      <TypeChips selectedType={type} onSelect={(nextType) => changeFilter(source, nextType)} />
      {source === 'library' && <UploadStrip />}
      <LibraryGrid
        key={`${source}:${type}`}
        query={query}
        selection={selection.items}
        onToggleSelection={canDelete ? selection.toggleItem : undefined}
        emptyState={
          <EmptyState
            icon={MEDIA_ICONS[type ?? 'library']}
            title={t(`library.emptyTitle.${type ?? 'all'}`)}
            message={source === 'library' ? t('library.emptyMessage') : t('library.emptyChatsMessage')}
            action={source === 'library' ? { label: t('library.uploadFiles'), onPress: openUploadSheet } : undefined}
          />
        }
      />
      <OriginSheet
        title={t('library.uploadTitle')}
        origins={DEVICE_ORIGINS}
        isMultiple
        destination={{ type: 'library' }}
        isOpen={isUploadSheetOpen}
        onClose={() => setIsUploadSheetOpen(false)}
        onSelect={(sources) => sources.filter(isLocalFile).forEach((file) => uploads.startUpload(file))}
      />
    </Screen>
  )
}
