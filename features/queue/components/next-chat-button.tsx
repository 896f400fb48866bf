import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

interface NextChatButtonProps {
  label: string
  waitingCount: number
  onPress: () => void
}

export function NextChatButton({ label, waitingCount, onPress }: NextChatButtonProps): ReactElement {
  const { t } = useTranslation('queue')
  const { formatBadgeCount } = useFormatter()

  return (
    <Pressable
      aria-label={t('actionLabel', { action: label, count: waitingCount })}
      onPress={() => onPress()}
      className='min-h-11 flex-row items-center gap-1.5 rounded-full border border-separator bg-surface-elevated px-4'
    >
      <Text variant='heading' color='actionText' className='shrink'>
        {label}
      </Text>
      <Text variant='preview' color='actionText'>
        {formatBadgeCount(waitingCount)}
      </Text>
      <Icon name='arrow-forward' size={18} color='actionText' />
    </Pressable>
  )
}
