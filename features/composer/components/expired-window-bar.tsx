import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import type { Chat } from '@/features/chats/schemas/chat.schema'

import { KeptDraftNotice } from './kept-draft-notice'

export function ExpiredWindowBar({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('composer')
  const navigation = useNavigation()
  const canSendTemplates = usePermission('sendTemplates')

  return (
    <View className='px-4 pb-2 pt-3'>
      <View className='flex-row items-center justify-center gap-1.5'>
        <Icon name='lock-closed-outline' size={15} color='textMuted' />
        <Text variant='label' color='textMuted' className='shrink'>
          {t(chat.lastInboundAt === null ? 'window.notStarted' : 'window.ended')}
        </Text>
      </View>
      <KeptDraftNotice chatId={chat.id} />
      {canSendTemplates ? (
        <Button
          icon='reader-outline'
          label={t('sendTemplate')}
          onPress={() => navigation.navigate('TemplatePicker', { chatId: chat.id })}
          className='mt-3'
        />
      ) : (
        <Text variant='label' color='textMuted' className='py-1 text-center font-normal'>
          {t('window.waitForCustomer')}
        </Text>
      )}
    </View>
  )
}
