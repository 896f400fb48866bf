import { colorScheme as nativeColorScheme, vars } from 'nativewind'
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react'
import { useColorScheme, View } from 'react-native'

import { type ColorScheme, getCssColorName, type Palette, PALETTES, type ThemeMode } from '@/constants/colors'

/** Converts a hex colour to `R G B`, the form that Tailwind's opacity modifier needs. */
function getRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ')
}

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, color]) => [
    `--${getCssColorName(token)}`,
    getRgbChannels(color)
  ])
  return vars(Object.fromEntries(entries))
}

const COLOR_VARIABLES = { light: createColorVariables(PALETTES.light), dark: createColorVariables(PALETTES.dark) }

const ColorSchemeContext = createContext<ColorScheme>('light')

interface ThemeScopeProps {
  colorScheme: ColorScheme
  children: ReactNode
}

/** Fills its parent and resolves the colour tokens of its subtree in `colorScheme`. */
export function ThemeScope({ colorScheme, children }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className='flex-1' style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  )
}

interface ThemeProviderProps {
  mode: ThemeMode
  children: ReactNode
}

export function ThemeProvider({ mode, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'

  // The keyboard and the system pickers follow the native appearance, not the colour tokens.
  useEffect(() => nativeColorScheme.set(mode), [mode])

  return <ThemeScope colorScheme={mode === 'system' ? systemColorScheme : mode}>{children}</ThemeScope>
}

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext)
}

/** Colour values for props that take no class name, such as SVG fills and navigator options. */
export function useThemeColors(): Palette {
  return PALETTES[useActiveColorScheme()]
}
