import { type ReactElement, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AccountClientContext } from '@/context/account-client-context'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useIsSiteUnreachable } from '@/hooks/use-is-site-unreachable'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'

function Banner({ message }: { message: string }): ReactElement {
  return (
    <View
      aria-live='polite'
      className='min-h-8 flex-row items-center justify-center gap-1.5 bg-surface-inverse px-3 py-1'
    >
      <Icon name='cloud-offline-outline' size={16} color='onInverse' />
      <Text variant='caption' color='onInverse' className='shrink'>
        {message}
      </Text>
    </View>
  )
}

function UnreachableSiteBanner(): ReactElement | null {
  const { t } = useTranslation()
  return useIsSiteUnreachable() ? <Banner message={t('states.siteUnreachable')} /> : null
}

/** Shown while the device is offline or the active account's site does not answer; never without an account. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const hasAccount = useContext(AccountClientContext) !== null

  if (!hasAccount) return null
  return isOffline ? <Banner message={t('states.offline')} /> : <UnreachableSiteBanner />
}
