import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { showToast } from '@/components/ui/toast'
import { useAndroidBack } from '@/hooks/use-android-back'

import { useDeleteMedia } from '../../queries/use-mutations'
import type { LibraryItem } from '../../schemas/media.schema'
import { getFileName } from '../../utils/file-name'

interface SelectionHeaderProps {
  selection: LibraryItem[]
  onClose: () => void
}

export function SelectionHeader({ selection, onClose }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const deletion = useDeleteMedia()
  // A copy, so that a refetch cannot change what the open dialog names and deletes.
  const [itemsToDelete, setItemsToDelete] = useState<LibraryItem[]>([])
  const [isConfirming, setIsConfirming] = useState(false)
  useAndroidBack(onClose)
  const count = selection.length
  const onlyItem = itemsToDelete.length === 1 ? itemsToDelete[0] : undefined
  const profilePhoto = itemsToDelete.find(({ isProfilePhoto }) => isProfilePhoto)
  const warning = profilePhoto && t('library.profilePhoto.warning', { fileName: getFileName(profilePhoto) })

  function requestConfirmation(): void {
    setItemsToDelete(selection)
    setIsConfirming(true)
  }

  function deleteSelection(): void {
    deletion.mutate(itemsToDelete, {
      onError: () => setIsConfirming(false),
      onSuccess() {
        showToast({ message: t('library.deleted', { count: itemsToDelete.length }) })
        onClose()
      }
    })
  }

  return (
    <>
      <Header
        title={count === 0 ? t('library.selectItems') : t('library.selected', { count })}
        leading={<IconButton icon='close' color='onHeader' label={t('library.cancelSelection')} onPress={onClose} />}
        actions={
          <IconButton
            icon='trash-outline'
            color='onHeader'
            label={t('common:actions.delete')}
            isDisabled={count === 0}
            onPress={requestConfirmation}
          />
        }
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={
          onlyItem
            ? t('library.deleteFileTitle', { fileName: getFileName(onlyItem) })
            : t('library.deleteTitle', { count: itemsToDelete.length })
        }
        message={[warning, t('library.deleteMessage')].filter(Boolean).join('\n\n')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deleteSelection}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
