import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/button'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { getSiteHost } from '@/features/accounts/utils/site-host'
import { useFormatter } from '@/hooks/use-formatter'

import { useSiteStatus } from '../hooks/use-connection'
import type { Connection } from '../utils/connection'
import { STATUS_APPEARANCES } from '../utils/site-status'

/** Whether the site answers and how fast. It checks on opening. */
export function SiteSummary({ connection }: { connection: Connection }): ReactElement {
  const { t } = useTranslation('connection')
  const { formatNumber } = useFormatter()
  const status = useSiteStatus(connection)
  const lastCheck = useStore(connection.client.siteState, (state) => state.lastCheck)
  const { mutate: checkSite, isPending } = useMutation({
    mutationFn: connection.sync.synchronize,
    meta: { hasInlineError: true }
  })
  useEffect(() => checkSite(), [checkSite])
  const hasResponseTime = lastCheck?.error === null && (status === 'answering' || status === 'slow')

  return (
    <View className='gap-4 bg-surface p-4'>
      <View className='flex-row items-center gap-3'>
        <IconCircle {...STATUS_APPEARANCES[status]} size={56} iconSize={30} />
        <View aria-live='polite' className='flex-1 gap-0.5'>
          <Text variant='title' role='heading'>
            {t(`status.${status}`)}
          </Text>
          <Text variant='footnote' color='textMuted' numberOfLines={1}>
            {getSiteHost(connection.client.siteUrl)}
          </Text>
          {hasResponseTime && (
            <Text variant='footnote' color='textMuted'>
              {t('responseTime', { milliseconds: formatNumber(lastCheck.durationMs) })}
            </Text>
          )}
        </View>
      </View>
      <Button
        variant='tonal'
        size='small'
        icon='refresh'
        label={t('check')}
        isDisabled={status === 'offline'}
        isLoading={isPending}
        onPress={() => checkSite()}
      />
    </View>
  )
}
