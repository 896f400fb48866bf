import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { useState, type ReactElement, type ReactNode } from 'react'

import { OverlayHost } from '@/components/ui/overlay'
import { useActiveColorScheme, useThemeColors } from '@/context/theme-context'
import { DamagedAccountDialog } from '@/features/accounts/components/damaged-account-dialog'
import { PairingLinkDialog } from '@/features/accounts/components/pairing-link-dialog'
import { NotificationHost } from '@/features/notifications/components/notification-host'
import { useIsRtl } from '@/hooks/use-is-rtl'

export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const colors = useThemeColors()
  const isDark = useActiveColorScheme() === 'dark'
  const isRtl = useIsRtl()
  const [isReady, setIsReady] = useState(false)
  const theme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.actionText,
      background: colors.surface,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.dangerFill
    }
  }

  return (
    <NavigationContainer theme={theme} direction={isRtl ? 'rtl' : 'ltr'} onReady={() => setIsReady(true)}>
      <OverlayHost>
        {children}
        <DamagedAccountDialog />
        <PairingLinkDialog />
      </OverlayHost>
      {isReady && <NotificationHost />}
    </NavigationContainer>
  )
}
