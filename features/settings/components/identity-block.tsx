import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar'
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'
import { Tag } from '@/components/ui/tag'
import { Text } from '@/components/ui/text'
import { useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { useCurrentUser } from '@/features/accounts/queries/use-queries'
import { getSiteHost } from '@/features/accounts/utils/site-host'

/** Who is signed in, with which role and on which site. */
export function IdentityBlock(): ReactElement {
  const { t } = useTranslation()
  const account = useActiveAccount()
  const { data: user, isLoading } = useCurrentUser()

  return (
    <View className='flex-row items-center gap-4 bg-surface px-4 py-5'>
      <Avatar name={user?.name ?? null} size={56} />
      <View className='flex-1'>
        <View className='min-h-6 flex-row items-center gap-2'>
          {isLoading ? (
            <Skeleton>
              <SkeletonBlock className='h-[18px] w-28' />
            </Skeleton>
          ) : (
            <Text variant='title' numberOfLines={2} className='shrink'>
              {user?.name ?? t('you')}
            </Text>
          )}
          <Tag tone='action' label={t(`roles.${account.role}`)} />
        </View>
        <Text variant='preview' numberOfLines={1} className='mt-0.5'>
          {account.label}
        </Text>
        <Text variant='label' color='textMuted' numberOfLines={1} className='font-normal'>
          {getSiteHost(account.siteUrl)}
        </Text>
      </View>
    </View>
  )
}
