import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { usePermission } from '@/features/accounts/hooks/use-accounts'

import type { LibraryItem, Media } from '../schemas/media.schema'
import { toggleSelection } from '../utils/selection'

interface LibrarySelection {
  /** Always a subset of the listed items. Null outside selection mode. */
  items: LibraryItem[] | null
  toggleItem: (item: LibraryItem) => void
  /** Enters selection mode with nothing selected. */
  startSelection: () => void
  endSelection: () => void
}

/** The items that the user has selected for deletion. */
export function useLibrarySelection(listedItems: LibraryItem[]): LibrarySelection {
  const { t } = useTranslation('media')
  const canEditProfile = usePermission('editBusinessProfile')
  const [selection, setSelection] = useState<Media[] | null>(null)
  const selectedIds = new Set(selection?.map(({ id }) => id))
  const isDeletable = (item: LibraryItem): boolean => canEditProfile || !item.isProfilePhoto

  function toggleItem(item: LibraryItem): void {
    if (isDeletable(item)) setSelection((items) => toggleSelection(items ?? [], item))
    else showToast({ message: t('library.profilePhoto.refusal') })
  }

  return {
    items: selection && listedItems.filter((item) => selectedIds.has(item.id) && isDeletable(item)),
    toggleItem,
    startSelection: () => setSelection([]),
    endSelection: () => setSelection(null)
  }
}
