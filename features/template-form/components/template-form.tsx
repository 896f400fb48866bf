import { zodResolver } from '@hookform/resolvers/zod'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useRef, type ReactElement } from 'react'
import { useForm, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { CollisionDialog } from '@/features/composer/components/collision-dialog'
import { useCollisionGuard } from '@/features/composer/hooks/use-collision-guard'
import { usePickedFileCleanup } from '@/features/composer/utils/picked-files'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { useTimeline } from '@/features/outbox/hooks/use-timeline'
import {
  createEmptyFormValues,
  createTemplateFormSchema,
  formatIssue,
  validateFormValues,
  type TemplateFormValues
} from '@/features/templates/schemas/template-form.schema'
import type { Template } from '@/features/templates/schemas/template.schema'
import { reportError } from '@/lib/error-reporter'

import { createTemplateMessage } from '../utils/template-message'
import { TemplateDetails } from './template-details'
import { TemplatePreview } from './template-preview'
import { TemplateSendBar } from './template-send-bar'

export function TemplateForm({ chat, template }: { chat: Chat; template: Template }): ReactElement {
  const { t } = useTranslation('templates')
  const navigation = useNavigation()
  const outbox = useOutbox()
  const { messages } = useTimeline(chat)
  const { collision, sendWithConfirmation } = useCollisionGuard(chat, messages)
  const schema = createTemplateFormSchema(template, t)
  const form = useForm({ resolver: zodResolver(schema), defaultValues: createEmptyFormValues(template) })
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty)
  // Send stays pressable during the closing transition, and a second tap would send the template twice.
  const hasEnqueuedRef = useRef(false)

  // The form state holds errors only for edited fields; Send and its count depend on all of them.
  const [media, texts] = useWatch({ control: form.control, name: ['media', 'texts'] })
  const issues = validateFormValues(template, { media, texts })
  const errors = new Map(issues.map((issue) => [issue.fieldKey, formatIssue(issue, t)]))
  usePickedFileCleanup(media ? [media] : [])

  async function sendTemplate(values: TemplateFormValues): Promise<void> {
    if (hasEnqueuedRef.current) return
    hasEnqueuedRef.current = true
    try {
      await outbox.enqueueMessages(chat.id, [createTemplateMessage(template, values)])
      allowLeaving()
      navigation.dispatch(StackActions.popTo('Chat', { chatId: chat.id }))
    } catch (error) {
      hasEnqueuedRef.current = false
      reportError(error)
    }
  }

  const sendBar = (
    <TemplateSendBar
      recipient={chat.contact}
      issues={issues}
      isSending={isSubmitting}
      onSend={() => sendWithConfirmation(form.handleSubmit(sendTemplate))}
    />
  )

  return (
    <FormScrollView footer={sendBar} className='gap-0 p-0'>
      <TemplatePreview template={template} values={{ media, texts }} />
      <TemplateDetails chat={chat} messages={messages} template={template} form={form} errors={errors} />
      {discardDialog}
      {collision && <CollisionDialog {...collision} />}
    </FormScrollView>
  )
}
