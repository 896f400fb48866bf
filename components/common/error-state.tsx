import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useErrorMessage } from '@/hooks/use-error-message'
import { isApiError } from '@/lib/network/api-error'

import { EmptyState, NotAllowedState } from './empty-state'

interface ErrorStateProps {
  error: unknown
  onRetry: () => void
}

/** A failed load, with its cause and Retry. A 403 shows the not-allowed state, because retrying cannot help. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  if (isApiError(error, 'forbidden')) return <NotAllowedState />

  return (
    <EmptyState
      icon='cloud-offline-outline'
      tone='danger'
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  )
}
