import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/screen'
import { useAccountClient } from '@/context/account-client-context'
import { contactKeys } from '@/features/contacts/queries/keys'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { useTemplates } from '@/features/templates/queries/use-queries'
import type { RootScreenProps } from '@/types/navigation'

import { RecipientPicker } from '../components/recipient-picker'
import { TemplatePlaceholder } from '../components/template-placeholder'
import { TemplateStepHeader } from '../components/template-step-header'

/** Chooses the next recipient of a template. Only IDs reach the form, so no earlier recipient's values can. */
export function TemplateRecipientScreen({ navigation, route }: RootScreenProps<'TemplateRecipient'>): ReactElement {
  const { t } = useTranslation('templates')
  const { templateId } = route.params
  const { queryClient } = useAccountClient()
  const templatesQuery = useTemplates()
  const template = templatesQuery.data?.find(({ id }) => id === templateId)

  function openForm(contact: Contact): void {
    queryClient.setQueryData(contactKeys.detail(contact.id), contact)
    const target = contact.lastChatId === null ? { contactId: contact.id } : { chatId: contact.lastChatId }
    navigation.navigate('TemplateForm', { ...target, templateId })
  }

  return (
    <Screen header={<TemplateStepHeader title={t('recipients.title')} step={1} />}>
      {template ? (
        <RecipientPicker template={template} onSelect={openForm} />
      ) : (
        <TemplatePlaceholder query={templatesQuery} />
      )}
    </Screen>
  )
}
