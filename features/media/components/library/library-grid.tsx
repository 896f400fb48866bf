import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { useOpenChat } from '@/hooks/use-open-chat'
import { playHaptic } from '@/lib/ui/haptics'

import { getSourceKey, type LibraryItem, type MediaSource } from '../../schemas/media.schema'
import { isImageOrVideo } from '../../utils/media-type'
import { MediaViewer } from '../viewer/media-viewer'
import { FileSheet } from './file-sheet'
import { MediaGrid } from './media-grid'

interface LibraryGridProps {
  query: UseInfiniteQueryResult<LibraryItem[]>
  /** Null when the screen is not in selection mode. */
  selection: LibraryItem[] | null
  /** Undefined for a role that cannot delete. */
  onToggleSelection?: (item: LibraryItem) => void
  emptyState: ReactElement
}

/** A grid in which a tap opens the item. */
export function LibraryGrid({ query, selection, onToggleSelection, emptyState }: LibraryGridProps): ReactElement {
  const { t } = useTranslation('media')
  const openChat = useOpenChat()
  const insets = useSafeAreaInsets()
  const [openedItem, setOpenedItem] = useState<LibraryItem | null>(null)
  const closeItem = (): void => setOpenedItem(null)

  function selectByLongPress(item: LibraryItem): void {
    playHaptic('impact')
    onToggleSelection?.(item)
  }

  function createShowInChatHandler(item: LibraryItem | undefined): (() => void) | null {
    if (!item?.chatId) return null
    const params = { chatId: item.chatId, messageId: item.messageId ?? undefined }
    return () => {
      closeItem()
      openChat(params)
    }
  }

  function renderViewerAction(page: MediaSource): ReactElement | null {
    const showInChat = createShowInChatHandler(query.data?.find(({ id }) => id === getSourceKey(page)))
    return (
      showInChat && (
        <IconButton icon='chatbubble-outline' color='onFill' label={t('library.showInChat')} onPress={showInChat} />
      )
    )
  }

  return (
    <>
      <MediaGrid
        query={query}
        selection={selection}
        bottomInsetDp={insets.bottom}
        onPress={selection && onToggleSelection ? onToggleSelection : setOpenedItem}
        onLongPress={onToggleSelection && selectByLongPress}
        emptyState={emptyState}
      />
      {openedItem && isImageOrVideo(openedItem.mime) && (
        <MediaViewer
          openedSource={openedItem}
          getSources={() => query.data ?? []}
          renderAction={renderViewerAction}
          onClose={closeItem}
        />
      )}
      {openedItem && !isImageOrVideo(openedItem.mime) && (
        <FileSheet item={openedItem} onShowInChat={createShowInChatHandler(openedItem)} onClose={closeItem} />
      )}
    </>
  )
}
