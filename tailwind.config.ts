import type { Config } from 'tailwindcss'

import { getCssColorName, PALETTES } from './constants/colors'
import { FONT_SIZES } from './constants/typography'

const colorNames = Object.keys(PALETTES.light).map(getCssColorName)

export default {
  content: { relative: true, files: ['./{app,adapters,components,context,features,dev/preview}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope in context/theme-context.tsx sets these variables.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]))
    },
    fontSize: Object.fromEntries(
      Object.entries(FONT_SIZES).map(([name, size]) => [name, [`${size.fontSize}px`, `${size.lineHeight}px`]])
    )
  }
} satisfies Config
