import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/screen'
import { useTemplates } from '@/features/templates/queries/use-queries'
import { formatIdentifier } from '@/features/templates/utils/format-identifier'
import type { RootScreenProps } from '@/types/navigation'

import { ChatTemplateForm } from '../components/chat-template-form'
import { NewChatTemplateForm } from '../components/new-chat-template-form'
import { TemplatePlaceholder } from '../components/template-placeholder'
import { TemplateStepHeader } from '../components/template-step-header'

export function TemplateFormScreen({ route }: RootScreenProps<'TemplateForm'>): ReactElement {
  const { t } = useTranslation('templates')
  const templatesQuery = useTemplates()
  const template = templatesQuery.data?.find(({ id }) => id === route.params.templateId)

  function renderContent(): ReactElement {
    if (template) {
      const { chatId, contactId } = route.params
      if (chatId !== undefined) return <ChatTemplateForm chatId={chatId} template={template} />
      return <NewChatTemplateForm contactId={contactId} template={template} />
    }
    return <TemplatePlaceholder query={templatesQuery} />
  }

  const title = template ? formatIdentifier(template.name) : t('picker.title')
  return <Screen header={<TemplateStepHeader title={title} step={2} />}>{renderContent()}</Screen>
}
