import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { openLink } from '@/components/common/open-link'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { Text } from '@/components/ui/text'
import { SenderLine } from '@/features/media/components/sender-line'
import { useFormatter } from '@/hooks/use-formatter'

interface LinkRowProps {
  url: string
  senderName: string
  createdAt: string
  hasSeparator: boolean
  onShowInChat: () => void
}

export function LinkRow({ url, senderName, createdAt, hasSeparator, onShowInChat }: LinkRowProps): ReactElement {
  const { t } = useTranslation('media')
  const { formatShortDate } = useFormatter()

  return (
    <View className='justify-center'>
      <Pressable
        feedback='highlight'
        accessibilityRole='link'
        onPress={() => openLink(url)}
        className='flex-row items-center gap-3 py-2.5 pe-14 ps-4'
      >
        <View className='h-14 w-14 items-center justify-center rounded-xl bg-action-container'>
          <Icon name='link-outline' size={26} color='actionText' />
        </View>
        <View className='flex-1 items-start gap-0.5'>
          <Text variant='body' color='actionText' numberOfLines={2} className='max-w-full'>
            {url.replace(/^https?:\/\//i, '')}
          </Text>
          <SenderLine senderName={senderName} details={formatShortDate(createdAt)} />
        </View>
      </Pressable>
      <IconButton
        icon='chatbubble-outline'
        iconSize={22}
        label={t('library.showInChat')}
        onPress={onShowInChat}
        className='absolute end-1.5'
      />
      {hasSeparator && <Separator className='absolute bottom-0 end-0 start-[84px]' />}
    </View>
  )
}
