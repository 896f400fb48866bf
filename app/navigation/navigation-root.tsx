import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'

import { OverlayHost } from '@/components/ui/overlay'
import { useActiveColorScheme, useThemeColors } from '@/context/theme-context'
import { useIsRtl } from '@/hooks/use-is-rtl'

export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const colors = useThemeColors()
  const isDark = useActiveColorScheme() === 'dark'
  const isRtl = useIsRtl()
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
    <NavigationContainer theme={theme} direction={isRtl ? 'rtl' : 'ltr'}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  )
}
