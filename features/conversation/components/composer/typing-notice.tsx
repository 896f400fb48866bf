import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar'
import { Text } from '@/components/ui/text'
import { useTeamMember } from '@/features/accounts/queries/use-queries'
import { useTypingUserId } from '@/features/sync/hooks/use-sync'

export function TypingNotice({ chatId }: { chatId: string }): ReactElement | null {
  const { t } = useTranslation(['conversation', 'messages'])
  const typingUserId = useTypingUserId(chatId)
  const teammate = useTeamMember(typingUserId)
  if (typingUserId === null) return null

  const firstName = teammate?.name.split(' ')[0] ?? t('messages:teammate')
  return (
    <View aria-live='polite' className='flex-row items-center gap-2 bg-action-container px-4 py-1.5'>
      <Avatar name={teammate?.name ?? null} size={20} />
      <Text variant='label' color='actionText' numberOfLines={1} className='shrink'>
        {t('composer.teammateTyping', { name: firstName })}
      </Text>
    </View>
  )
}
