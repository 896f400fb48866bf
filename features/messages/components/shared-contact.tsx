import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { callPhone } from '@/components/common/call-phone'
import { copyText } from '@/components/common/copy-text'
import { FormattedText } from '@/components/common/formatted-text'
import { HighlightedText, useHighlightQuery } from '@/components/common/highlighted-text'
import { Icon, type IconName } from '@/components/ui/icon'
import { Pressable, type PressableProps } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import { formatPhoneNumber } from '@/features/contacts/utils/phone-number'
import { CARD_CLASSES } from '@/features/media/components/content/content-props'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { ContactCard } from '../schemas/content.schema'
import type { MessageContentProps } from './message-content-props'

function CardButton({ icon, text, ...props }: PressableProps & { icon: IconName; text: string }): ReactElement {
  return (
    <Pressable {...props} className='min-h-11 grow flex-row items-center justify-center gap-1.5 px-3'>
      <Icon name={icon} size={16} color='bubbleLink' />
      <Text variant='preview' color='bubbleLink' className='font-medium'>
        {text}
      </Text>
    </Pressable>
  )
}

interface SharedContactProps extends MessageContentProps {
  card: ContactCard
  cardIndex: number
}

/** One contact of a message. A tap on its name copies the number. */
export function SharedContact({ message, card, cardIndex, onLongPress }: SharedContactProps): ReactElement {
  const { t } = useTranslation('messages')
  const navigation = useNavigation()
  const canEditContacts = usePermission('editContacts')
  const query = useHighlightQuery()
  const { phone, details } = card
  const name = card.name || t('types.contact')

  function addContact(): void {
    navigation.navigate('ContactForm', { sharedCard: { chatId: message.chatId, messageId: message.id, cardIndex } })
  }

  return (
    <View className={mergeClassNames('mx-1 mt-1 min-w-56 rounded-xl', CARD_CLASSES[message.direction])}>
      <Pressable
        accessibilityRole={phone ? 'button' : 'text'}
        accessibilityHint={phone ? t('copyNumber') : undefined}
        onPress={phone ? () => void copyText(phone) : undefined}
        onLongPress={onLongPress}
        className='flex-row items-center gap-2.5 py-2.5 pe-3 ps-2'
      >
        <ContactAvatar contact={card} size={40} />
        <View className='shrink'>
          <HighlightedText text={name} query={query} variant='preview' numberOfLines={2} className='font-medium' />
          {phone ? (
            <HighlightedText text={formatPhoneNumber(phone)} query={query} variant='footnote' color='bubbleMetadata' />
          ) : null}
        </View>
      </Pressable>
      {details ? (
        <FormattedText text={details} variant='footnote' className='px-3 pb-2' onLinkLongPress={onLongPress} />
      ) : null}
      {phone ? (
        <View className='flex-row flex-wrap border-t border-bubble-metadata/20'>
          <CardButton
            icon='call-outline'
            text={t('contact.call')}
            aria-label={t('contact.callLabel', { name })}
            onPress={() => callPhone(phone)}
            onLongPress={onLongPress}
          />
          {canEditContacts && (
            <CardButton
              icon='person-add-outline'
              text={t('contact.add')}
              aria-label={t('contact.addLabel', { name })}
              onPress={addContact}
              onLongPress={onLongPress}
            />
          )}
        </View>
      ) : null}
    </View>
  )
}
