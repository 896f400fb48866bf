import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { FormTextField } from '@/components/ui/form-text-field'
import { ListSkeleton } from '@/components/ui/skeleton'
import { MAX_CONTACT_NOTE_LENGTH } from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import type { RootScreenProps } from '@/types/navigation'

import { ContactPatchForm } from '../components/contact-patch-form'
import { useContactWithFallback } from '../hooks/use-contact-with-fallback'
import { createNoteFormSchema } from '../schemas/contact-form.schema'

export function ContactNoteScreen({ route }: RootScreenProps<'ContactNote'>): ReactElement {
  const { t } = useTranslation('contact-directory')
  const { t: translateContacts } = useTranslation('contacts')
  const contactQuery = useContactWithFallback(route.params.contactId)

  return (
    <Screen header={<Header hasBackButton title={translateContacts('note.title')} />}>
      <QueryContent query={contactQuery} skeleton={<ListSkeleton rowCount={1} avatarSize={0} />}>
        {(contact) => (
          <ContactPatchForm
            contactId={contact.id}
            field='note'
            schema={createNoteFormSchema(t)}
            values={{ note: contact.note ?? '' }}
          >
            {(control) => (
              <FormTextField
                autoFocus
                multiline
                control={control}
                name='note'
                label={t('note.label', { name: getContactName(contact) })}
                placeholder={t('note.placeholder')}
                hint={t('note.hint')}
                characterLimit={MAX_CONTACT_NOTE_LENGTH}
              />
            )}
          </ContactPatchForm>
        )}
      </QueryContent>
    </Screen>
  )
}
