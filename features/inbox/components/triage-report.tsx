import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { useErrorMessage } from '@/hooks/use-error-message'

import { useInbox } from '../store/inbox-store'

/** Names each chat that a multi-select action could not change, with the cause. */
export function TriageReport(): ReactElement {
  const { t } = useTranslation(['inbox', 'common'])
  const getErrorMessage = useErrorMessage()
  const failures = useInbox((state) => state.triageFailures)
  const setFailures = useInbox((state) => state.setTriageFailures)
  const closeReport = (): void => setFailures([])

  return (
    <Sheet isOpen={failures.length > 0} title={t('triage.failed', { count: failures.length })} onClose={closeReport}>
      {failures.map(({ chat, error }) => (
        <ListRow
          key={chat.id}
          leading={<ContactAvatar contact={chat.contact} size={36} />}
          title={getContactName(chat.contact)}
          subtitle={getErrorMessage(error)}
        />
      ))}
      <Button label={t('common:actions.done')} onPress={closeReport} className='mx-4 mt-4' />
    </Sheet>
  )
}
