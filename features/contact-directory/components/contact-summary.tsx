import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getContactName, getSavedName } from '@/features/contacts/utils/contact-name'
import { mergeClassNames } from '@/lib/ui/class-names'

import { MessageButton } from './message-button'

/** The average width of a character in the `display` text variant. */
const DISPLAY_CHARACTER_WIDTH_DP = 15
/** The gutter and the edit button's width, on both sides of the name. */
const NAME_MARGINS_DP = 120

export function ContactSummary({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation('contact-directory')
  const navigation = useNavigation()
  const canEditContacts = usePermission('editContacts')
  const canStartChats = usePermission('startChats')
  const { width, fontScale } = useWindowDimensions()
  const name = getContactName(contact)
  const isLongName = name.length * DISPLAY_CHARACTER_WIDTH_DP * fontScale > width - NAME_MARGINS_DP

  return (
    <View className='items-center gap-3 bg-surface px-4 pb-4 pt-6'>
      <ContactAvatar contact={contact} size={96} />
      {/* The start padding equals the edit button's width, which keeps the name centred. */}
      <View className={mergeClassNames('max-w-full flex-row items-center', canEditContacts && 'ps-11')}>
        <Text variant={isLongName ? 'title' : 'display'} role='heading' className='shrink text-center'>
          {name}
        </Text>
        {canEditContacts && (
          <IconButton
            icon='create-outline'
            iconSize={22}
            color='actionText'
            label={t(getSavedName(contact) === null ? 'detail.addName' : 'detail.editName')}
            onPress={() => navigation.navigate('ContactForm', { contactId: contact.id })}
          />
        )}
      </View>
      {canStartChats && <MessageButton contact={contact} />}
    </View>
  )
}
