import { useIsFocused } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard } from 'react-native'

import { EmptyState } from '@/components/common/empty-state'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'
import { useAccountClient } from '@/context/account-client-context'
import { useAndroidBack } from '@/hooks/use-android-back'
import type { RootScreenProps } from '@/types/navigation'

import { UnavailableAccountPage } from '../components/unavailable-account-page'
import { useActiveAccount } from '../hooks/use-accounts'
import { getSiteHost } from '../utils/site-host'

/** Covers the active account's screens while its host answers 401 in place of the plugin. */
export function PausedScreen({ navigation }: RootScreenProps<'Paused'>): ReactElement {
  const { t } = useTranslation('accounts')
  const account = useActiveAccount()
  const check = useMutation({ mutationFn: useAccountClient().confirmAuthorization })
  // Going back would uncover the account's content.
  useAndroidBack(BackHandler.exitApp, useIsFocused())
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <UnavailableAccountPage
      actions={
        <Button icon='refresh' label={t('paused.check')} isLoading={check.isPending} onPress={() => check.mutate()} />
      }
    >
      <EmptyState
        icon='pause'
        tone='warning'
        title={t('paused.title', { label: account.label })}
        message={t('paused.message', { host: getSiteHost(account.siteUrl) })}
      >
        <Notice
          icon='shield-checkmark'
          title={t('paused.keptTitle')}
          message={t('paused.keptMessage')}
          className='mt-6 w-full max-w-sm'
        />
        <TextButton
          label={t('paused.details')}
          onPress={() => navigation.navigate('Connection', { accountId: account.id })}
        />
      </EmptyState>
    </UnavailableAccountPage>
  )
}
