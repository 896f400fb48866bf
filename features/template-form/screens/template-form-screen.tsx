import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { QueryFallback } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { useTemplates } from '@/features/templates/queries/use-queries'
import { formatIdentifier } from '@/features/templates/utils/format-identifier'
import type { RootScreenProps } from '@/types/navigation'

import { ChatTemplateForm } from '../components/chat-template-form'
import { FormSkeleton } from '../components/form-skeleton'
import { NewChatTemplateForm } from '../components/new-chat-template-form'
import { TemplateStepHeader } from '../components/template-step-header'

export function TemplateFormScreen({ navigation, route }: RootScreenProps<'TemplateForm'>): ReactElement {
  const { t } = useTranslation('templates')
  const templatesQuery = useTemplates()
  const template = templatesQuery.data?.find(({ id }) => id === route.params.templateId)

  function renderContent(): ReactElement {
    if (template) {
      const { chatId, contactId } = route.params
      if (chatId !== undefined) return <ChatTemplateForm chatId={chatId} template={template} />
      return <NewChatTemplateForm contactId={contactId} template={template} />
    }
    if (!templatesQuery.data) return <QueryFallback query={templatesQuery} skeleton={<FormSkeleton />} />
    return (
      <EmptyState
        icon='reader-outline'
        tone='expired'
        title={t('form.unavailableTitle')}
        message={t('form.unavailableMessage')}
        action={{ label: t('form.chooseAnother'), onPress: () => navigation.goBack() }}
      />
    )
  }

  const title = template ? formatIdentifier(template.name) : t('picker.title')
  return <Screen header={<TemplateStepHeader title={title} step={2} />}>{renderContent()}</Screen>
}
