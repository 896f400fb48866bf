import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { BlockDialog } from '@/features/chats/components/block-dialog'
import { useIsWindowExpired } from '@/features/chats/hooks/use-reply-window'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useCanBlock } from '@/features/contacts/hooks/use-can-block'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'

/** The messaging platform allows blocking only inside the reply window. */
function BlockRow({ chat, onPress }: { chat: Chat; onPress: () => void }): ReactElement {
  const { t } = useTranslation('contacts')
  const title = t('block.action', { name: getContactName(chat.contact) })

  if (useIsWindowExpired(chat.lastInboundAt)) {
    return (
      <ListRow
        icon='ban-outline'
        iconTone='neutral'
        title={title}
        titleColor='textMuted'
        subtitle={t('block.needsWindow')}
      />
    )
  }
  return <ListRow icon='ban-outline' iconTone='danger' title={title} titleColor='dangerText' onPress={onPress} />
}

/** The marketing opt-out, and Block or Unblock. */
export function RestrictionRows({ contact, chat }: { contact: Contact; chat: Chat | undefined }): ReactElement {
  const { t } = useTranslation('contacts')
  const canBlock = useCanBlock()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const openDialog = (): void => setIsDialogOpen(true)

  return (
    <>
      <ListGroup>
        {contact.isMarketingOptedOut && (
          <ListRow
            icon='megaphone-outline'
            iconTone='neutral'
            title={t('optOut.title')}
            subtitle={t('optOut.message')}
          />
        )}
        {canBlock && !contact.isBlocked && chat && <BlockRow chat={chat} onPress={openDialog} />}
        {canBlock && contact.isBlocked && (
          <ListRow
            icon='lock-open-outline'
            title={t('unblock.action', { name: getContactName(contact) })}
            titleColor='actionText'
            onPress={openDialog}
          />
        )}
      </ListGroup>
      {isDialogOpen && <BlockDialog contact={contact} onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}
