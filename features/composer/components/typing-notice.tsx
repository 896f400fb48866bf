import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar'
import { Text } from '@/components/ui/text'
import { useTypingTeammate } from '@/features/sync/hooks/use-typing-teammate'

export function TypingNotice({ chatId }: { chatId: string }): ReactElement | null {
  const { t } = useTranslation('composer')
  const teammate = useTypingTeammate(chatId)
  if (teammate === null) return null

  return (
    <View aria-live='polite' className='flex-row items-center gap-2 bg-action-container px-4 py-1.5'>
      <Avatar name={teammate.fullName} size={20} />
      <Text variant='label' color='actionText' numberOfLines={1} className='shrink'>
        {t('teammateTyping', { name: teammate.shortName })}
      </Text>
    </View>
  )
}
