import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { copyText } from '@/components/common/copy-text'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { formatUsername, getContactName } from '@/features/contacts/utils/contact-name'
import { formatPhoneNumber } from '@/features/contacts/utils/phone-number'

interface HandleProps {
  text: string
  copiedText?: string
  label: string
  /** The heading above. A handle that equals it shows `label` instead of repeating it. */
  contactName: string
}

function Handle({ text, copiedText = text, label, contactName }: HandleProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      aria-valuetext={text}
      onPress={() => void copyText(copiedText)}
      className='min-h-11 max-w-full flex-row items-center gap-1.5'
    >
      <Text variant='preview' color='textMuted' className='shrink'>
        {text === contactName ? label : text}
      </Text>
      <Icon name='copy-outline' size={15} color='textMuted' />
    </Pressable>
  )
}

/** The phone number and the username. A tap copies one. */
export function ContactHandles({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation('contact-directory')
  const { phone, username } = contact
  const contactName = getContactName(contact)

  return (
    // The negative margin lets the touch targets overlap the lines above and below.
    <View className='z-10 -my-2.5 flex-row flex-wrap justify-center gap-x-4'>
      {phone ? (
        <Handle
          text={formatPhoneNumber(phone)}
          copiedText={phone}
          label={t('detail.copyPhone')}
          contactName={contactName}
        />
      ) : null}
      {username ? (
        <Handle text={formatUsername(username)} label={t('detail.copyUsername')} contactName={contactName} />
      ) : null}
    </View>
  )
}
