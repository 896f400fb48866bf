import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { copyText } from '@/components/common/copy-text'
import { formatPhoneNumber } from '@/features/contacts/utils/phone-number'

import { BubbleCard } from './bubble-card'
import type { MessageContentProps } from './message-content-props'
import { UnsupportedContent } from './unsupported-content'

export function ContactCardContent(props: MessageContentProps): ReactElement {
  const { t } = useTranslation('messages')
  const { message } = props
  if (message.contactCard === null) return <UnsupportedContent {...props} />

  const { name, phone } = message.contactCard
  return (
    <BubbleCard
      {...props}
      icon='person'
      title={name || t('types.contact')}
      subtitle={phone ? formatPhoneNumber(phone) : null}
      action={phone ? { icon: 'copy-outline', label: t('copyNumber'), onPress: () => void copyText(phone) } : null}
    />
  )
}
