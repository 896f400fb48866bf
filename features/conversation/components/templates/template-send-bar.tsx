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
  /** Includes the empty fields. */
  invalidFieldCount: number
  hasEmptyField: boolean
  isSending: boolean
  onSend: () => void
}

export function TemplateSendBar({
  recipient,
  invalidFieldCount,
  hasEmptyField,
  isSending,
  onSend
}: TemplateSendBarProps): ReactElement {
  const { t } = useTranslation(['templates', 'common'])
  const hasOnlyWrongValues = invalidFieldCount > 0 && !hasEmptyField

  function getStatusText(): string {
    if (hasOnlyWrongValues) return t('form.fixDetails')
    if (invalidFieldCount > 0) return t('form.fieldsLeft', { count: invalidFieldCount })
    return t('form.recipient', { name: isolateHandle(getContactName(recipient)) })
  }

  return (
    <View className='flex-row items-center gap-3'>
      <Text
        variant='preview'
        color={hasOnlyWrongValues ? 'dangerText' : 'textMuted'}
        aria-live='polite'
        numberOfLines={2}
        className='flex-1'
      >
        {getStatusText()}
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
