import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Tag } from '@/components/ui/tag'
import { Text } from '@/components/ui/text'
import { useContentWidthDp } from '@/context/pane-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { useCapability } from '@/hooks/use-capability'
import { useFormatter } from '@/hooks/use-formatter'

import { ContactActions } from './contact-actions'
import { ContactHandles } from './contact-handles'

/** The average width of a character in the `display` text variant. */
const DISPLAY_CHARACTER_WIDTH_DP = 15
const GUTTERS_DP = 32

export function ContactSummary({ contact, chat }: { contact: Contact; chat: Chat | undefined }): ReactElement {
  const { t } = useTranslation(['contact-directory', 'contacts'])
  const { formatMonth } = useFormatter()
  const hasDetails = useCapability('contact_details')
  const { fontScale } = useWindowDimensions()
  const widthDp = useContentWidthDp()
  const name = getContactName(contact)
  const isLongName = name.length * DISPLAY_CHARACTER_WIDTH_DP * fontScale > widthDp - GUTTERS_DP

  return (
    <View className='items-center gap-2 bg-surface px-4 pb-2 pt-4'>
      <ContactAvatar contact={contact} size={72} />
      <View className='max-w-full items-center'>
        <Text variant={isLongName ? 'title' : 'display'} role='heading' className='text-center'>
          {name}
        </Text>
        <ContactHandles contact={contact} />
        {hasDetails && contact.createdAt !== null && (
          <Text variant='footnote' color='textMuted' className='text-center'>
            {t('detail.customerSince', { month: formatMonth(contact.createdAt) })}
          </Text>
        )}
      </View>
      {contact.isBlocked && <Tag icon='ban-outline' tone='danger' label={t('contacts:block.tag')} />}
      <ContactActions contact={contact} chat={chat} />
    </View>
  )
}
