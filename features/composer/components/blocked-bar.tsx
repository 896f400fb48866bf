import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { BlockDialog } from '@/features/chats/components/block-dialog'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useCanBlock } from '@/features/contacts/hooks/use-can-block'
import { getContactName } from '@/features/contacts/utils/contact-name'

import { KeptDraftNotice } from './kept-draft-notice'

export function BlockedBar({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('contacts')
  const canBlock = useCanBlock()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  return (
    <View className='px-4 pb-2 pt-3'>
      <View className='flex-row items-center justify-center gap-1.5'>
        <Icon name='ban-outline' size={16} color='dangerText' />
        <Text variant='heading' aria-live='polite' className='shrink'>
          {t('block.status')}
        </Text>
      </View>
      <Text variant='label' color='textMuted' className='py-1 text-center font-normal'>
        {t(canBlock ? 'block.effect' : 'block.askManager')}
      </Text>
      <KeptDraftNotice chatId={chat.id} />
      {canBlock && (
        <Button
          variant='secondary'
          label={t('unblock.action', { name: getContactName(chat.contact) })}
          onPress={() => setIsDialogOpen(true)}
          className='mt-2'
        />
      )}
      {isDialogOpen && <BlockDialog contact={chat.contact} onClose={() => setIsDialogOpen(false)} />}
    </View>
  )
}
