import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { showToast } from '@/components/ui/toast'
import { useAndroidBack } from '@/hooks/use-android-back'

import { useDeleteMedia } from '../../queries/use-mutations'
import type { Media } from '../../schemas/media.schema'
import { getFileName } from '../../utils/file-name'

interface SelectionHeaderProps {
  selection: Media[]
  onClose: () => void
}

export function SelectionHeader({ selection, onClose }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const deletion = useDeleteMedia()
  const [isConfirming, setIsConfirming] = useState(false)
  useAndroidBack(onClose)
  const count = selection.length
  const onlyItem = count === 1 ? selection[0] : undefined

  function deleteSelection(): void {
    deletion.mutate(selection, {
      onError: () => setIsConfirming(false),
      onSuccess() {
        showToast({ message: t('library.deleted', { count }) })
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
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={
          onlyItem
            ? t('library.deleteFileTitle', { fileName: getFileName(onlyItem) })
            : t('library.deleteTitle', { count })
        }
        message={t('library.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deleteSelection}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
