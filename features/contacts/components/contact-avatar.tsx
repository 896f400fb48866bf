import type { ComponentProps, ReactElement } from 'react'

import { Avatar } from '@/components/ui/avatar'

import type { Contact } from '../schemas/contact.schema'
import { getSavedName } from '../utils/contact-name'

interface ContactAvatarProps extends Omit<ComponentProps<typeof Avatar>, 'name'> {
  contact: Pick<Contact, 'name'>
}

/** Shows the initials of the saved name, or a person icon for a contact without one. */
export function ContactAvatar({ contact, ...avatarProps }: ContactAvatarProps): ReactElement {
  return <Avatar name={getSavedName(contact)} {...avatarProps} />
}
