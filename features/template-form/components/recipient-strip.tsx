import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text, TextSpan } from '@/components/ui/text'
import { useBusinessName } from '@/features/accounts/hooks/use-business-name'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { isolateHandle } from '@/i18n/bidi'

const AVATAR_SIZE_DP = 24

/** Names the recipient and the business. It stays above the form while that scrolls. */
export function RecipientStrip({ recipient }: { recipient: Contact }): ReactElement {
  const { t } = useTranslation('templates')
  const businessName = useBusinessName()

  return (
    <View className='flex-row items-center gap-2 border-b border-separator bg-surface px-4 py-2.5'>
      <ContactAvatar contact={recipient} size={AVATAR_SIZE_DP} />
      <Text variant='footnote' className='flex-1'>
        <TextSpan className='font-semibold'>
          {t('form.recipient', { name: isolateHandle(getContactName(recipient)) })}
        </TextSpan>
        {` · ${t('form.sender', { name: businessName })}`}
      </Text>
    </View>
  )
}
