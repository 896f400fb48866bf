import type { Message, SendMessageRequest } from '@/features/messages/schemas/message.schema'
import { templateParametersSchema } from '@/features/templates/schemas/template.schema'
import { renderTemplate } from '@/features/templates/utils/render-template'
import { validateTemplateParameters } from '@/features/templates/utils/template-validation'

import { SiteError } from '../http/site-error'
import type { Site } from '../site'

const MISMATCH_ERROR_CODE = '132000'
const UNAVAILABLE_ERROR_CODE = '132001'

export function renderTemplateMessage(site: Site, request: SendMessageRequest): Pick<Message, 'body' | 'template'> {
  const parameters = templateParametersSchema.parse(request.template)
  const template = site.state.templates.get(parameters.templateId)
  if (template?.status !== 'approved') {
    throw new SiteError(422, UNAVAILABLE_ERROR_CODE, `Template ${parameters.templateId} is unknown or not approved`)
  }

  const headerMime = site.state.mediaFiles.get(request.mediaId ?? '')?.media.mime ?? null
  const [issue] = validateTemplateParameters(template, parameters, headerMime)
  if (issue) throw new SiteError(422, MISMATCH_ERROR_CODE, `Field ${issue.fieldKey}: ${issue.code}`)
  return renderTemplate(template, parameters)
}
