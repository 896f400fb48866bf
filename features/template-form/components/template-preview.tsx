import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { MediaContent } from '@/features/media/components/media-content'
import { MediaImage } from '@/features/media/components/media-image'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import { MEDIA_ICONS } from '@/features/media/utils/media-origins'
import { BubbleShell } from '@/features/messages/components/bubble-shell'
import { BubbleText } from '@/features/messages/components/bubble-text'
import { highlightPlaceholders } from '@/features/templates/components/placeholder-text'
import { TemplateMessageContent } from '@/features/templates/components/template-message-content'
import { createTemplateParameters, type TemplateFormValues } from '@/features/templates/schemas/template-form.schema'
import type { Template } from '@/features/templates/schemas/template.schema'
import { renderTemplate } from '@/features/templates/utils/render-template'
import { getHeaderMediaType, type HeaderMediaType } from '@/features/templates/utils/template-fields'
import { useClock } from '@/hooks/use-clock'
import { mergeClassNames } from '@/lib/ui/class-names'

import { splitMediaSource } from '../utils/template-message'

function HeaderMedia({ type, source }: { type: HeaderMediaType; source: MediaSource | null }): ReactElement {
  const className = mergeClassNames('rounded-xl', type === 'file' ? 'h-16' : 'h-36')
  if (source === null) {
    return (
      <View className={mergeClassNames('items-center justify-center bg-quote-outgoing', className)}>
        <Icon name={MEDIA_ICONS[type]} size={32} color='bubbleMetadata' />
      </View>
    )
  }
  if (type === 'image') return <MediaImage source={source} className={className} />
  return <MediaContent type={type} direction='out' {...splitMediaSource(source)} />
}

/** The message as the customer will receive it, with unfilled placeholders highlighted. */
export function TemplatePreview({
  template,
  values
}: {
  template: Template
  values: TemplateFormValues
}): ReactElement {
  const { t } = useTranslation('templates')
  const createdAt = useClock((nowMs) => new Date(nowMs).toISOString())
  const message = renderTemplate(template, createTemplateParameters(template, values.texts))
  const mediaType = getHeaderMediaType(template)

  return (
    <View role='group' aria-label={t('form.preview')} className='items-center bg-chat-background p-4'>
      <BubbleShell direction='out' className='w-[272px] max-w-full'>
        {mediaType && (
          <View className='px-1 pt-1'>
            <HeaderMedia type={mediaType} source={values.media} />
          </View>
        )}
        <TemplateMessageContent template={{ ...message.template, name: null }} renderHeader={highlightPlaceholders}>
          <BubbleText text={message.body} metadata={{ createdAt, status: null }} renderText={highlightPlaceholders} />
        </TemplateMessageContent>
      </BubbleShell>
    </View>
  )
}
