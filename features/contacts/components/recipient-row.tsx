import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/ui/list-row'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { SelectionMark } from '@/features/media/components/selection-mark'

import type { Contact } from '../schemas/contact.schema'
import { getContactName, getContactSubtitle } from '../utils/contact-name'
import { ContactAvatar } from './contact-avatar'

interface RecipientRowProps {
  contact: Contact
  /** Why the contact cannot be chosen. It replaces the phone number. */
  disabledReason: string | null
  /** Makes the row a checkbox. */
  isSelected?: boolean
  onPress: () => void
}

/** A contact in a list of possible recipients. */
export function RecipientRow({ contact, disabledReason, isSelected, onPress }: RecipientRowProps): ReactElement {
  const isDisabled = disabledReason !== null
  const isCheckbox = isSelected !== undefined

  return (
    <Pressable
      feedback='highlight'
      accessibilityRole={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <ListRow
        title={getContactName(contact)}
        titleColor={isDisabled ? 'textMuted' : 'text'}
        subtitle={disabledReason ?? getContactSubtitle(contact)}
        leading={
          <View className={isDisabled ? 'opacity-40' : 'opacity-100'}>
            <ContactAvatar contact={contact} />
          </View>
        }
        trailing={isCheckbox && !isDisabled && <SelectionMark isSelected={isSelected} />}
        hasChevron={!isCheckbox && !isDisabled}
        className='min-h-16'
      />
      <Separator className='ms-[72px]' />
    </Pressable>
  )
}
