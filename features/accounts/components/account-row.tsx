import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Avatar } from '@/components/ui/avatar'
import { CountBadge } from '@/components/ui/count-badge'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Pressable } from '@/components/ui/pressable'
import { Tag } from '@/components/ui/tag'
import { Text } from '@/components/ui/text'
import { LARGE_FONT_SCALE } from '@/constants/typography'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useAccountUnreadCount } from '../hooks/use-accounts'
import type { Account } from '../schemas/account.schema'
import { getSiteHost } from '../utils/site-host'

interface AccountRowProps {
  account: Account
  isActive: boolean
  onPress: () => void
  onOptionsPress: () => void
}

/** The user's role, or the reason why the account cannot be used. */
function AccountStatus({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])

  if (account.status === 'revoked') return <Tag tone='danger' label={t('reconnect.tag')} className='ms-1' />
  if (account.pausedAt) return <Tag tone='warning' label={t('paused.tag')} className='ms-1' />
  return (
    <Text variant='preview' color='textMuted'>
      {`· ${t(`common:roles.${account.role}`)}`}
    </Text>
  )
}

export function AccountRow({ account, isActive, onPress, onOptionsPress }: AccountRowProps): ReactElement {
  const { t } = useTranslation('accounts')
  const unreadCount = useAccountUnreadCount(account.id)
  const isLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE

  return (
    <View className='justify-center'>
      <Pressable
        feedback='highlight'
        onPress={onPress}
        className='min-h-[72px] flex-row items-center gap-3 py-2 pe-14 ps-4'
      >
        <Avatar name={account.label} size={48} />
        <View className='flex-1 gap-0.5'>
          <View className='flex-row items-center gap-1.5'>
            <Text variant='row' numberOfLines={1} largeTextLineCount={2} className='shrink'>
              {account.label}
            </Text>
            {isActive && <Icon name='checkmark' size={20} color='actionText' label={t('list.active')} />}
          </View>
          <View className={mergeClassNames('flex-row items-center gap-1', isLargeText && 'flex-wrap')}>
            <Text variant='preview' color='textMuted' numberOfLines={1} className='shrink'>
              {getSiteHost(account.siteUrl)}
            </Text>
            <AccountStatus account={account} />
          </View>
        </View>
        <CountBadge count={unreadCount} accessibilityLabel={t('list.unreadCount', { count: unreadCount })} />
      </Pressable>
      <IconButton
        icon='ellipsis-horizontal'
        iconSize={20}
        label={t('list.options', { label: account.label })}
        onPress={onOptionsPress}
        className='absolute end-1.5'
      />
    </View>
  )
}
