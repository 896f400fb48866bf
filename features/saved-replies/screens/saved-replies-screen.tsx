import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FormattedText } from '@/components/common/formatted-text'
import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { IconButton } from '@/components/ui/icon-button'
import { Sheet } from '@/components/ui/sheet'
import { ListSkeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useRefreshControl } from '@/hooks/use-refresh-control'
import type { RootScreenProps } from '@/types/navigation'

import { ReplyFileRow } from '../components/reply-file-row'
import { SavedReplyList } from '../components/saved-reply-list'
import { useSavedReplies } from '../queries/use-queries'
import type { SavedReply } from '../schemas/saved-reply.schema'

export function SavedRepliesScreen({ navigation }: RootScreenProps<'SavedReplies'>): ReactElement {
  const { t } = useTranslation('saved-replies')
  const insets = useSafeAreaInsets()
  const canEdit = usePermission('editSavedReplies')
  const savedRepliesQuery = useSavedReplies()
  const refreshControl = useRefreshControl(() => savedRepliesQuery.refetch({ throwOnError: true }))
  const [viewedReply, setViewedReply] = useState<SavedReply | null>(null)

  function openForm(reply?: SavedReply): void {
    navigation.navigate('SavedReplyForm', { savedReplyId: reply?.id })
  }

  const addButton = canEdit && (
    <IconButton icon='add' iconSize={28} color='onHeader' label={t('add')} onPress={openForm} />
  )

  return (
    <Screen header={<Header hasBackButton title={t('title')} actions={addButton} />}>
      <QueryContent query={savedRepliesQuery} skeleton={<ListSkeleton avatarSize={0} />}>
        {(savedReplies) => (
          <SavedReplyList
            savedReplies={savedReplies}
            hasChevrons={canEdit}
            onSelect={canEdit ? openForm : setViewedReply}
            onAdd={openForm}
            refreshControl={refreshControl}
            ListFooterComponent={
              <View style={{ paddingBottom: insets.bottom }}>
                <Text variant='label' color='textMuted' className='p-4 font-normal'>
                  {t('hint')}
                </Text>
              </View>
            }
          />
        )}
      </QueryContent>
      {viewedReply && (
        <Sheet isOpen title={`/${viewedReply.shortcut}`} onClose={() => setViewedReply(null)}>
          <View className='gap-2 px-4 pb-4'>
            <FormattedText selectable text={viewedReply.text} />
            {viewedReply.media.map((file) => (
              <ReplyFileRow key={file.id} file={file} />
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  )
}
