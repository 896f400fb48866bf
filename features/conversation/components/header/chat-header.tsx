import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Header } from '@/components/common/header'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { useIsNarrowPane } from '@/context/pane-context'
import { useAccounts, useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import { getContactName, getContactSubtitle } from '@/features/contacts/utils/contact-name'
import { useCardOffset } from '@/features/notifications/hooks/use-card-offset'

import { useHasBackButton } from '../../hooks/use-has-back-button'
import { ChatBackButton } from './chat-back-button'
import { ChatMenu, type ChatMenuProps } from './chat-menu'

export function ChatHeader({ chat, onAddNote }: ChatMenuProps): ReactElement {
  const { t } = useTranslation('conversation')
  const navigation = useNavigation()
  const { label: accountLabel } = useActiveAccount()
  const subtitle = useAccounts().length > 1 ? accountLabel : getContactSubtitle(chat.contact)
  const hasBackButton = useHasBackButton()
  // In a narrow pane, a full name or phone number needs the avatar's width.
  const hasAvatar = !useIsNarrowPane()
  const [heightDp, setHeightDp] = useState<number | null>(null)
  useCardOffset(heightDp)

  return (
    <View onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height)}>
      <Header
        leading={hasBackButton && <ChatBackButton chatId={chat.id} />}
        actions={<ChatMenu chat={chat} onAddNote={onAddNote} />}
      >
        <Pressable
          accessibilityHint={t('menu.viewContact')}
          onPress={() => navigation.navigate('ContactDetail', { contactId: chat.contactId })}
          className='min-h-11 flex-row items-center gap-2.5'
        >
          {hasAvatar && <ContactAvatar contact={chat.contact} size={38} hasRing />}
          <View className={hasAvatar ? 'shrink' : 'shrink ps-2'}>
            <Text variant='row' color='onHeader' role='heading' numberOfLines={1} className='font-semibold'>
              {getContactName(chat.contact)}
            </Text>
            {subtitle !== null && (
              <Text variant='caption' color='onHeader' numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
        </Pressable>
      </Header>
    </View>
  )
}
