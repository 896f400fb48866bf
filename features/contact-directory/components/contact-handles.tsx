import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { copyText } from '@/components/common/copy-text'
import { IconButton } from '@/components/ui/icon-button'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { formatUsername } from '@/features/contacts/utils/contact-name'
import { formatPhoneNumber } from '@/features/contacts/utils/phone-number'

function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <IconButton icon='copy-outline' iconSize={20} label={label} onPress={() => void copyText(text)} className='-me-3' />
  )
}

export function ContactHandles({ contact: { phone, username } }: { contact: Contact }): ReactElement {
  const { t } = useTranslation('contact-directory')

  return (
    <ListGroup>
      {phone ? (
        <ListRow
          icon='call-outline'
          title={formatPhoneNumber(phone)}
          subtitle={t('detail.phone')}
          control={<CopyButton label={t('detail.copyPhone')} text={phone} />}
        />
      ) : null}
      {username ? (
        <ListRow
          icon='at-outline'
          title={formatUsername(username)}
          subtitle={t('detail.username')}
          control={<CopyButton label={t('detail.copyUsername')} text={formatUsername(username)} />}
        />
      ) : null}
    </ListGroup>
  )
}
