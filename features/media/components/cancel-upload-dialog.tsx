import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'

interface CancelUploadDialogProps {
  onConfirm: () => void
  onClose: () => void
}

/** Confirms the deletion of a queued attachment, which is the only copy of a recording or a camera capture. */
export function CancelUploadDialog({ onConfirm, onClose }: CancelUploadDialogProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('cancelUpload.title')}
      message={t('cancelUpload.message')}
      confirmLabel={t('common:actions.delete')}
      cancelLabel={t('cancelUpload.keep')}
      onConfirm={() => {
        onClose()
        onConfirm()
      }}
      onCancel={onClose}
    />
  )
}
