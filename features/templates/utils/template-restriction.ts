import type { Contact } from '@/features/contacts/schemas/contact.schema'

import type { Template } from '../schemas/template.schema'

export type TemplateRestriction = 'blocked' | 'optedOut'

/** Returns why `recipient` cannot receive `template`, or null if they can. */
export function getTemplateRestriction(template: Template, recipient: Contact | undefined): TemplateRestriction | null {
  if (recipient?.isBlocked) return 'blocked'
  return recipient?.isMarketingOptedOut && template.category.toLowerCase() === 'marketing' ? 'optedOut' : null
}
