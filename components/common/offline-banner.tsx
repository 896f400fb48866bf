import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { AccountClientContext, useAccountClient } from '@/context/account-client-context'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useIsSiteUnreachable } from '@/hooks/use-is-site-unreachable'

import { Icon } from '../ui/icon'
import { Pressable } from '../ui/pressable'
import { Text } from '../ui/text'

function Banner({ message }: { message: string }): ReactElement {
  return (
    <View aria-live='polite' className='min-h-8 flex-row items-center justify-center gap-1.5 bg-banner-fill px-3 py-1'>
      <Icon name='cloud-offline-outline' size={16} color='onFill' />
      <Text variant='caption' color='onFill' className='shrink'>
        {message}
      </Text>
    </View>
  )
}

/** Opens the Connection screen, which names the cause. */
function ProblemBanner({ message }: { message: string }): ReactElement {
  const navigation = useNavigation()
  const { accountId } = useAccountClient()

  return (
    <Pressable
      aria-live='polite'
      onPress={() => navigation.navigate('Connection', { accountId })}
      className='min-h-11 flex-row items-center gap-2 bg-banner-fill px-4 py-1'
    >
      <Icon name='warning-outline' size={16} color='onFill' />
      <Text variant='caption' color='onFill' className='flex-1'>
        {message}
      </Text>
      <Icon name='chevron-forward' size={16} color='onFill' />
    </Pressable>
  )
}

function SiteBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { siteState, problemLog } = useAccountClient()
  const isUnreachable = useIsSiteUnreachable()
  // The host's 401 has the Paused screen.
  const isFailing = useStore(
    siteState,
    (state) => state.isFailing && state.lastCheck?.error?.kind !== 'host_unauthorized'
  )
  const contentLoss = useStore(problemLog.contentLoss)

  if (isUnreachable) return <Banner message={t('states.siteUnreachable')} />
  if (isFailing) return <ProblemBanner message={t('states.siteFailing')} />
  return contentLoss === 'unseen' ? <ProblemBanner message={t('states.contentLoss')} /> : null
}

/** Shown while the device is offline or the active account's site has a problem; never without an account. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const hasAccount = useContext(AccountClientContext) !== null

  if (!hasAccount) return null
  return isOffline ? <Banner message={t('states.offline')} /> : <SiteBanner />
}
