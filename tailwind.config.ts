import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'

import { getCssColorName, PALETTES } from './constants/colors'
import { FONT_SIZES } from './constants/typography'

const colorNames = Object.keys(PALETTES.light).map(getCssColorName)

/** Maps the edge letter of a spacing class, such as the `x` of `px-4`, to the suffixes of its CSS properties. */
const SPACING_EDGES = {
  '': [''],
  x: ['-inline-start', '-inline-end'],
  y: ['-top', '-bottom'],
  s: ['-inline-start'],
  e: ['-inline-end'],
  t: ['-top'],
  b: ['-bottom'],
  // React Native mirrors left and right in right-to-left layouts, so they mean start and end.
  l: ['-inline-start'],
  r: ['-inline-end']
}

/**
 * Replaces Tailwind's margin and padding classes. Its own `px-4` sets the left and right padding, which React Native
 * copies over the start and end padding in right-to-left layouts, so `ps-1` could not override it.
 */
const logicalSpacingPlugin = plugin(({ matchUtilities, theme }) => {
  for (const property of ['margin', 'padding']) {
    for (const [edge, suffixes] of Object.entries(SPACING_EDGES)) {
      matchUtilities(
        { [property[0] + edge]: (value) => Object.fromEntries(suffixes.map((suffix) => [property + suffix, value])) },
        { values: theme(property), supportsNegativeValues: property === 'margin' }
      )
    }
  }
})

export default {
  content: { relative: true, files: ['./{app,adapters,components,context,features,dev/preview}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { margin: false, padding: false },
  plugins: [logicalSpacingPlugin],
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
