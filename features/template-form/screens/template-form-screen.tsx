import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { QueryFallback } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'
import { ChatPlaceholder } from '@/features/chats/components/chat-placeholder'
import { useChat } from '@/features/chats/queries/use-queries'
import { useTemplates } from '@/features/templates/queries/use-queries'
import { formatIdentifier } from '@/features/templates/utils/format-identifier'
import type { RootScreenProps } from '@/types/navigation'

import { TemplateForm } from '../components/template-form'
import { TemplateStepHeader } from '../components/template-step-header'

function FormSkeleton(): ReactElement {
  return (
    <Skeleton className='gap-6 p-4'>
      <SkeletonBlock className='h-32 w-64 self-center rounded-2xl' />
      <SkeletonBlock className='h-12 rounded-xl' />
      <SkeletonBlock className='h-12 rounded-xl' />
    </Skeleton>
  )
}

export function TemplateFormScreen({ navigation, route }: RootScreenProps<'TemplateForm'>): ReactElement {
  const { t } = useTranslation('templates')
  const { chat, ...chatStatus } = useChat(route.params.chatId)
  const templatesQuery = useTemplates()
  const template = templatesQuery.data?.find(({ id }) => id === route.params.templateId)

  function renderContent(): ReactElement {
    if (chat && template) return <TemplateForm chat={chat} template={template} />
    if (!chat) return <ChatPlaceholder {...chatStatus} skeleton={<FormSkeleton />} />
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
