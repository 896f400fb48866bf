import { zodResolver } from '@hookform/resolvers/zod'
import { useRef, type ReactElement } from 'react'
import { useForm, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { usePickedFileCleanup } from '@/features/media/hooks/use-picked-file-cleanup'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import {
  createInitialFormValues,
  createTemplateFormSchema,
  formatIssue,
  validateFormValues,
  type TemplateFormValues
} from '@/features/templates/schemas/template-form.schema'
import { reportError } from '@/lib/error-reporter'

import { createTemplateMessage } from '../utils/template-message'
import { RecipientStrip } from './recipient-strip'
import { TemplateDetails, type TemplateDetailsProps } from './template-details'
import { TemplatePreview } from './template-preview'
import { TemplateSendBar } from './template-send-bar'

interface TemplateFormProps extends Pick<TemplateDetailsProps, 'template' | 'conversation'> {
  recipient: Contact
  /** Calls `send` after any confirmation that it needs. The default calls it immediately. */
  confirmSend?: (send: () => Promise<void>) => void
  /** Called on Send, for the chat that receives the message. */
  resolveChat: () => Promise<Chat>
  onSent: (chatId: string) => void
}

export function TemplateForm({
  template,
  recipient,
  conversation,
  confirmSend = (send) => void send(),
  resolveChat,
  onSent
}: TemplateFormProps): ReactElement {
  const { t } = useTranslation('templates')
  const outbox = useOutbox()
  const schema = createTemplateFormSchema(template, t)
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: createInitialFormValues(template, recipient.name)
  })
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
      const chat = await resolveChat()
      await outbox.enqueueMessages(chat.id, [createTemplateMessage(template, values)])
      allowLeaving()
      onSent(chat.id)
    } catch (error) {
      hasEnqueuedRef.current = false
      reportError(error)
    }
  }

  const sendBar = (
    <TemplateSendBar
      issues={issues}
      isSending={isSubmitting}
      onSend={() => confirmSend(form.handleSubmit(sendTemplate))}
    />
  )

  return (
    <>
      <RecipientStrip recipient={recipient} />
      <FormScrollView footer={sendBar} className='gap-0 p-0'>
        <TemplatePreview template={template} values={{ media, texts }} />
        <TemplateDetails conversation={conversation} template={template} form={form} errors={errors} />
        {discardDialog}
      </FormScrollView>
    </>
  )
}
