import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import { AssignSheet } from '@/features/chats/components/assign-sheet'
import type { ChatPaging } from '@/features/chats/queries/use-chat-paging'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { isWaiting } from '@/features/chats/utils/chat-filters'
import { useTriage } from '@/features/inbox/hooks/use-triage'

interface ReassignBarProps {
  chats: Chat[]
  assigneeId: string | null
  paging: ChatPaging
}

/** Reassigns all of `chats`, or only the waiting ones. Long-pressing a row selects any other set. */
export function ReassignBar({ chats, assigneeId, paging }: ReassignBarProps): ReactElement {
  const { t } = useTranslation('team')
  const insets = useSafeAreaInsets()
  const triageChats = useTriage()
  // The IDs are fixed when the sheet opens, so a chat that arrives or leaves afterwards is not reassigned.
  const [chosenChatIds, setChosenChatIds] = useState<string[] | null>(null)
  const waitingChats = chats.filter(isWaiting)

  function chooseChats(chosenChats: Chat[]): void {
    setChosenChatIds(chosenChats.map(({ id }) => id))
  }

  function assignChosenChats(newAssigneeId: string | null): void {
    triageChats(
      chats.filter(({ id }) => chosenChatIds?.includes(id)),
      { type: 'assign', assigneeId: newAssigneeId }
    )
  }

  return (
    <View className='border-t border-separator bg-surface' style={{ paddingBottom: insets.bottom }}>
      {paging.hasMore && (
        <View className='-mb-2 flex-row items-center gap-3 px-4 pt-1'>
          <Text variant='footnote' color='textMuted' className='flex-1'>
            {t('chats.partial.message')}
          </Text>
          <TextButton label={t('chats.partial.action')} onPress={paging.loadMore} />
        </View>
      )}
      <View className='flex-row flex-wrap gap-2 px-4 py-3'>
        {waitingChats.length > 0 && waitingChats.length < chats.length && (
          <Button
            variant='tonal'
            label={t('chats.assignWaiting', { count: waitingChats.length })}
            onPress={() => chooseChats(waitingChats)}
            className='grow px-3'
          />
        )}
        <Button
          label={t('chats.assign', { count: chats.length })}
          onPress={() => chooseChats(chats)}
          className='grow px-3'
        />
      </View>
      <AssignSheet
        isOpen={chosenChatIds !== null}
        assigneeId={assigneeId}
        onClose={() => setChosenChatIds(null)}
        onSelect={assignChosenChats}
      />
    </View>
  )
}
