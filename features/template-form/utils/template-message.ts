import { isLocalFile, type LocalFile, type Media, type MediaSource } from '@/features/media/schemas/media.schema'
import type { OutgoingMessage } from '@/features/outbox/schemas/outbox.schema'
import { createTemplateParameters, type TemplateFormValues } from '@/features/templates/schemas/template-form.schema'
import type { Template } from '@/features/templates/schemas/template.schema'
import { renderTemplate } from '@/features/templates/utils/render-template'

export function splitMediaSource(source: MediaSource | null): { media: Media | null; attachment: LocalFile | null } {
  return source && isLocalFile(source) ? { media: null, attachment: source } : { media: source, attachment: null }
}

export function createTemplateMessage(template: Template, values: TemplateFormValues): OutgoingMessage {
  const parameters = createTemplateParameters(template, values.texts)
  const message = renderTemplate(template, parameters)
  const { media, attachment } = splitMediaSource(values.media)

  return {
    content: { type: 'template', body: message.body, template: parameters, mediaId: media?.id },
    attachment,
    preview: { media, template: message.template }
  }
}
