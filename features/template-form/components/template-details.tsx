import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { TemplateMediaInput } from '@/features/templates/components/template-media-input'
import { TemplateTextInput } from '@/features/templates/components/template-text-input'
import type { TemplateFormValues } from '@/features/templates/schemas/template-form.schema'
import type { Template } from '@/features/templates/schemas/template.schema'
import { getFieldContext } from '@/features/templates/utils/field-context'
import { getEditableTextFields, getHeaderMediaType } from '@/features/templates/utils/template-fields'

import { FillFromChatButton } from './fill-from-chat-button'

export interface TemplateDetailsProps {
  /** The source for "Fill from chat". Undefined for a contact without a chat. */
  conversation?: { chat: Chat; messages: Message[] }
  template: Template
  form: UseFormReturn<TemplateFormValues>
  /** By field key. */
  errors: ReadonlyMap<string, string>
}

export function TemplateDetails({ conversation, template, form, errors }: TemplateDetailsProps): ReactElement {
  const { t } = useTranslation('templates')
  const mediaType = getHeaderMediaType(template)
  const textFields = getEditableTextFields(template)

  function getEmptyFields(): { key: string; context: string }[] {
    return textFields
      .filter(({ key }) => form.getValues(`texts.${key}`).trim() === '')
      .map((field) => ({ key: field.key, context: getFieldContext(template, field) }))
  }

  if (mediaType === null && textFields.length === 0) {
    return (
      <Text variant='preview' color='textMuted' className='p-6 text-center'>
        {t('form.noFields')}
      </Text>
    )
  }

  // The media input has no blur event, so its error shows once the text fields are done.
  const mediaError = textFields.length > 0 && errors.size === 1 ? errors.get('media') : undefined

  return (
    <View className='gap-3.5 p-4'>
      <View className='min-h-8 flex-row flex-wrap items-center justify-between gap-2'>
        <Text variant='title' role='heading'>
          {t('form.details')}
        </Text>
        {conversation && textFields.length > 0 && (
          <FillFromChatButton
            {...conversation}
            getEmptyFields={getEmptyFields}
            onFill={(key, value) => form.setValue(`texts.${key}`, value, { shouldDirty: true })}
          />
        )}
      </View>
      {mediaType && <TemplateMediaInput mediaType={mediaType} control={form.control} error={mediaError} />}
      {textFields.map((field, index) => {
        const nextField = textFields[index + 1]
        return (
          <TemplateTextInput
            key={field.key}
            template={template}
            field={field}
            control={form.control}
            error={errors.get(field.key)}
            onNext={nextField && (() => form.setFocus(`texts.${nextField.key}`))}
          />
        )
      })}
    </View>
  )
}
