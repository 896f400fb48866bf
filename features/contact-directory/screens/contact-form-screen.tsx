import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useCachedMessage } from '@/features/messages/queries/use-queries'
import { getContactCards } from '@/features/messages/utils/message-content'
import type { RootScreenProps, SharedCardParams } from '@/types/navigation'

import { ContactNameForm } from '../components/contact-name-form'
import { NewContactForm } from '../components/new-contact-form'
import { useContactWithFallback } from '../hooks/use-contact-with-fallback'

function ExistingContactForm({ contactId }: { contactId: string }): ReactElement {
  const contactQuery = useContactWithFallback(contactId)
  return (
    <QueryContent query={contactQuery} skeleton={<ListSkeleton rowCount={1} avatarSize={0} />}>
      {(contact) => <ContactNameForm contact={contact} />}
    </QueryContent>
  )
}

function SharedContactForm({ chatId, messageId, cardIndex }: SharedCardParams): ReactElement {
  const message = useCachedMessage(chatId, messageId)
  return <NewContactForm card={message && getContactCards(message)[cardIndex]} />
}

export function ContactFormScreen({ route }: RootScreenProps<'ContactForm'>): ReactElement {
  const { t } = useTranslation('contact-directory')
  const { contactId, sharedCard } = route.params
  const newContactForm = sharedCard ? <SharedContactForm {...sharedCard} /> : <NewContactForm />

  return (
    <Screen header={<Header hasBackButton title={t(contactId ? 'detail.editName' : 'form.addTitle')} />}>
      {contactId ? <ExistingContactForm contactId={contactId} /> : newContactForm}
    </Screen>
  )
}
