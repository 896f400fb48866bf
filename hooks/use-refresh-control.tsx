import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useThemeColors } from '@/context/theme-context'
import { reportError } from '@/lib/error-reporter'

/** Returns a list's `refreshControl`. It spins only for the user's own pull, and reports a rejected `refreshData`. */
export function useRefreshControl(refreshData: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const colors = useThemeColors()
  const [isRefreshing, setIsRefreshing] = useState(false)

  function handleRefresh(): void {
    setIsRefreshing(true)
    refreshData()
      .finally(() => setIsRefreshing(false))
      .catch(reportError)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.actionText]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  )
}
