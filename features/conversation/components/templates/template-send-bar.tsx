import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { isolateHandle } from '@/i18n/bidi'

interface TemplateSendBarProps {
  recipient: Contact
  invalidFieldCount: number
  isSending: boolean
  onSend: () => void
}

export function TemplateSendBar({
  recipient,
  invalidFieldCount,
  isSending,
  onSend
}: TemplateSendBarProps): ReactElement {
  const { t } = useTranslation(['templates', 'common'])

  return (
    <View className='flex-row items-center gap-3'>
      <Text variant='preview' color='textMuted' aria-live='polite' numberOfLines={2} className='flex-1'>
        {invalidFieldCount > 0
          ? t('form.fieldsLeft', { count: invalidFieldCount })
          : t('form.recipient', { name: isolateHandle(getContactName(recipient)) })}
      </Text>
      <Button
        icon='send'
        label={t('common:actions.send')}
        isDisabled={invalidFieldCount > 0}
        isLoading={isSending}
        onPress={onSend}
        className='w-1/2'
      />
    </View>
  )
}
