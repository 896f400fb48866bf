import * as z from 'zod'

import { formatCoordinates } from '@/lib/location'
import { parseWebAddress, trimInput } from '@/lib/text/user-input'

import { type CoordinatesError, parseCoordinates } from '../utils/parse-coordinates'
import {
  type BusinessProfile,
  MAX_ABOUT_LENGTH,
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_WEBSITE_LENGTH
} from './business-profile.schema'

/** The validation messages; each is a translation key. */
export type ProfileFormError = 'required' | 'tooLong' | 'invalidEmail' | 'invalidWebsite' | CoordinatesError

export const MAX_MAP_LINK_LENGTH = 2048

const emailAddressSchema = z.email()

/** Returns the full URL without the slash of an empty path, or null if `text` is not an http or https address. */
function normalizeWebsite(text: string): string | null {
  const address = trimInput(text)
  if (address === '') return ''
  const url = parseWebAddress(address)
  if (url === null || /\s/.test(address)) return null
  return url.href === `${url.origin}/` ? url.origin : url.href
}

const websiteSchema = z
  .string()
  .transform(normalizeWebsite)
  .pipe(z.string('invalidWebsite').max(MAX_WEBSITE_LENGTH, 'tooLong'))

const coordinatesInputSchema = z
  .string()
  .max(MAX_MAP_LINK_LENGTH, 'tooLong')
  .transform((text, context) => {
    if (trimInput(text) === '') return null
    const { coordinates, error } = parseCoordinates(text)
    if (coordinates) return coordinates
    context.addIssue({ code: 'custom', message: error })
    return z.NEVER
  })

export const profileFormSchema = z
  .object({
    about: z.string().trim().min(1, 'required').max(MAX_ABOUT_LENGTH, 'tooLong'),
    description: z.string().trim().max(MAX_DESCRIPTION_LENGTH, 'tooLong'),
    email: z
      .string()
      .overwrite((text) => trimInput(text).replace(/^mailto:/i, ''))
      .max(MAX_EMAIL_LENGTH, 'tooLong')
      .refine((email) => email === '' || emailAddressSchema.safeParse(email).success, 'invalidEmail'),
    website: websiteSchema,
    secondWebsite: websiteSchema,
    coordinates: coordinatesInputSchema,
    address: z
      .string()
      .overwrite((text) => trimInput(text).replace(/,?\s*\n\s*/g, ', '))
      .max(MAX_ADDRESS_LENGTH, 'tooLong')
  })
  .transform(({ website, secondWebsite, coordinates, address, ...fields }) => ({
    ...fields,
    location: coordinates && { ...coordinates, address: address || null },
    websites: [...new Set([website, secondWebsite])].filter((url) => url !== '')
  }))
export type ProfileFormValues = z.input<typeof profileFormSchema>
export type ProfileFormOutput = z.output<typeof profileFormSchema>

export function getProfileFormValues({
  about,
  description,
  email,
  websites,
  location
}: BusinessProfile): ProfileFormValues {
  const [website = '', secondWebsite = ''] = websites
  const coordinates = location ? formatCoordinates(location) : ''
  return { about, description, email, website, secondWebsite, coordinates, address: location?.address ?? '' }
}
