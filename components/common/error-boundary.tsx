import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { reportRenderError } from '@/lib/render-errors'

import { EmptyState } from './empty-state'

function RenderErrorState({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation()

  return (
    <View className='flex-1 bg-surface'>
      <EmptyState
        icon='warning-outline'
        tone='danger'
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  )
}

export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ReactErrorBoundary FallbackComponent={RenderErrorState} onError={reportRenderError}>
      {children}
    </ReactErrorBoundary>
  )
}
