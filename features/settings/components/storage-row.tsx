import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { ListRow } from '@/components/ui/list-row'
import { TextButton } from '@/components/ui/text-button'
import { showToast } from '@/components/ui/toast'
import { useFormatter } from '@/hooks/use-formatter'

import { useClearCaches } from '../queries/use-mutations'
import { useUsedBytes } from '../queries/use-queries'

export function StorageRow(): ReactElement {
  const { t } = useTranslation('settings')
  const { formatByteSize } = useFormatter()
  const { data: usedBytes, isError } = useUsedBytes()
  const clearCaches = useClearCaches()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function confirmClearing(): void {
    setIsDialogOpen(false)
    clearCaches.mutate(undefined, { onSuccess: () => showToast({ message: t('storage.cleared') }) })
  }

  const placeholder = t(isError ? 'storage.unknown' : 'storage.measuring')

  return (
    <>
      <ListRow
        icon='folder-outline'
        title={t('storage.title')}
        subtitle={usedBytes === undefined ? placeholder : t('storage.used', { size: formatByteSize(usedBytes) })}
        control={
          <TextButton
            label={t('storage.clear')}
            isLoading={clearCaches.isPending}
            onPress={() => setIsDialogOpen(true)}
          />
        }
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={t('storage.clearTitle')}
        message={t('storage.clearMessage')}
        confirmLabel={t('storage.clearConfirm')}
        onConfirm={confirmClearing}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  )
}
