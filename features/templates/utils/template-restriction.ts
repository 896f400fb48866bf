import type { Contact } from '@/features/contacts/schemas/contact.schema'

import type { Template } from '../schemas/template.schema'

type SiteOnlyReason = 'needsLocation' | 'needsProducts' | 'needsOtherValues'
export type TemplateRestriction = 'blocked' | 'optedOut' | SiteOnlyReason

/** Returns what `template` needs that a send request cannot carry, or null if the app can send it complete. */
export function getSiteOnlyReason({ headerType, buttons, isSendable }: Template): SiteOnlyReason | null {
  if (headerType === 'location') return 'needsLocation'
  if (headerType === 'product' || buttons.some(({ type }) => type === 'spm' || type === 'mpm')) return 'needsProducts'
  return headerType === 'unknown' || !isSendable ? 'needsOtherValues' : null
}

/** Returns why `recipient` cannot receive `template`, or null if they can. */
export function getTemplateRestriction(template: Template, recipient: Contact | undefined): TemplateRestriction | null {
  if (recipient?.isBlocked) return 'blocked'
  if (recipient?.isMarketingOptedOut && template.category.toLowerCase() === 'marketing') return 'optedOut'
  return getSiteOnlyReason(template)
}
