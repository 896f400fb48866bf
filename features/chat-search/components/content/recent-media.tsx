import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/ui/list-row'
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'
import { MediaViewer } from '@/features/media/components/viewer/media-viewer'
import type { Media } from '@/features/media/schemas/media.schema'
import { useErrorMessage } from '@/hooks/use-error-message'
import { useFormatter } from '@/hooks/use-formatter'

import { useContentSummary } from '../../hooks/use-content-summary'
import { useMatchSource } from '../../queries/use-queries'
import { RecentMediaTile } from './recent-media-tile'

const TILE_COUNT = 4

function TileRow({ renderTile }: { renderTile: (index: number) => ReactNode }): ReactElement {
  return (
    <View className='flex-row gap-1 px-4 pb-3'>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} className='aspect-square flex-1'>
          {renderTile(index)}
        </View>
      ))}
    </View>
  )
}

/** The row that opens a chat's photos, files and links, above the newest of them. */
export function RecentMedia({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('chat-search')
  const navigation = useNavigation()
  const { formatNumber } = useFormatter()
  const getErrorMessage = useErrorMessage()
  const { files, totalCount, isPending, error } = useContentSummary(chatId)
  const storedNotice = useMatchSource().isStoredOnly && t('content.storedNotice')
  const [viewedFile, setViewedFile] = useState<Media | null>(null)

  function renderTile(index: number): ReactNode {
    const file = files[index]
    return file && <RecentMediaTile key={file.id} file={file} onView={setViewedFile} />
  }

  return (
    <View className='bg-surface'>
      <ListRow
        icon='images-outline'
        title={t('content.title')}
        subtitle={error ? getErrorMessage(error) : storedNotice}
        value={totalCount === null ? undefined : formatNumber(totalCount)}
        hasChevron
        onPress={() => navigation.navigate('ChatContent', { chatId })}
      />
      {isPending && (
        <Skeleton>
          <TileRow renderTile={() => <SkeletonBlock className='flex-1 rounded-lg' />} />
        </Skeleton>
      )}
      {!isPending && files.length > 0 && <TileRow renderTile={renderTile} />}
      {viewedFile && (
        <MediaViewer openedSource={viewedFile} getSources={() => files} onClose={() => setViewedFile(null)} />
      )}
    </View>
  )
}
