import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { HighlightedText } from '@/components/common/highlighted-text'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { EMPTY_QUERY, type SearchQuery } from '@/lib/text/text-search'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { Contact } from '../schemas/contact.schema'
import { getContactName, getContactSubtitle } from '../utils/contact-name'
import { ContactAvatar } from './contact-avatar'

interface ContactRowProps {
  contact: Contact
  /** Highlighted in the name and the phone number. */
  query?: SearchQuery
  /** Replaces the phone number. */
  subtitle?: ReactNode
  /** Shown at the end of the name's line. */
  titleAccessory?: ReactNode
  /** A button at the end. It is outside the row's pressable, so screen readers reach both. */
  control?: ReactNode
  hasChevron?: boolean
  /** Draws a hairline above the row. */
  hasSeparator?: boolean
  separatorClassName?: string
  onPress: () => void
}

export function ContactRow({
  contact,
  query = EMPTY_QUERY,
  subtitle,
  titleAccessory,
  control,
  hasChevron = false,
  hasSeparator = false,
  separatorClassName,
  onPress
}: ContactRowProps): ReactElement {
  const handle = subtitle === undefined ? getContactSubtitle(contact) : null

  return (
    <View>
      <Pressable
        feedback='highlight'
        onPress={() => onPress()}
        className={mergeClassNames('min-h-16 flex-row items-center gap-3 py-2 ps-4', control ? 'pe-[88px]' : 'pe-4')}
      >
        <ContactAvatar contact={contact} />
        <View className='flex-1 gap-0.5'>
          <View className='flex-row items-center gap-2'>
            <HighlightedText
              text={getContactName(contact)}
              query={query}
              variant='row'
              numberOfLines={1}
              largeTextLineCount={2}
              className='flex-1'
            />
            {titleAccessory}
          </View>
          {handle === null ? (
            subtitle
          ) : (
            <HighlightedText text={handle} query={query} variant='preview' color='textMuted' numberOfLines={1} />
          )}
        </View>
        {hasChevron && <Icon name='chevron-forward' size={18} color='controlBorder' />}
      </Pressable>
      {control ? <View className='absolute inset-y-0 end-11 w-11 justify-center'>{control}</View> : null}
      {hasSeparator && (
        <Separator className={mergeClassNames('absolute end-0 start-[72px] top-0', separatorClassName)} />
      )}
    </View>
  )
}
