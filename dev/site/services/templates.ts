import type { Contact } from '@/features/contacts/schemas/contact.schema'
import type { Message, SendMessageRequest } from '@/features/messages/schemas/message.schema'
import { templateParametersSchema } from '@/features/templates/schemas/template.schema'
import { renderTemplate } from '@/features/templates/utils/render-template'
import { getSiteOnlyReason, getTemplateRestriction } from '@/features/templates/utils/template-restriction'
import { validateTemplateParameters } from '@/features/templates/utils/template-validation'

import { SiteError } from '../http/site-error'
import type { Site } from '../site'

const OPTED_OUT_ERROR_CODE = '131050'
const MISMATCH_ERROR_CODE = '132000'
const UNAVAILABLE_ERROR_CODE = '132001'

export function renderTemplateMessage(
  site: Site,
  recipient: Contact,
  request: SendMessageRequest
): Pick<Message, 'body' | 'template'> {
  const parameters = templateParametersSchema.parse(request.template)
  const template = site.state.templates.get(parameters.templateId)
  if (template?.status !== 'approved') {
    throw new SiteError(422, UNAVAILABLE_ERROR_CODE, `Template ${parameters.templateId} is unknown or not approved`)
  }
  if (getTemplateRestriction(template, recipient) === 'optedOut') {
    throw new SiteError(422, OPTED_OUT_ERROR_CODE, `Contact ${recipient.id} has opted out of marketing`)
  }
  const siteOnlyReason = getSiteOnlyReason(template)
  if (siteOnlyReason) throw new SiteError(422, MISMATCH_ERROR_CODE, `Template ${template.id}: ${siteOnlyReason}`)

  const headerMime = site.state.mediaFiles.get(request.mediaId ?? '')?.media.mime ?? null
  const [issue] = validateTemplateParameters(template, parameters, headerMime)
  if (issue) throw new SiteError(422, MISMATCH_ERROR_CODE, `Field ${issue.fieldKey}: ${issue.code}`)
  return renderTemplate(template, parameters)
}
