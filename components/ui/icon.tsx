import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactElement } from 'react'

import type { ColorToken } from '@/constants/colors'
import { useThemeColors } from '@/context/theme-context'
import { useIsRtl } from '@/hooks/use-is-rtl'

export type IconName = keyof typeof Ionicons.glyphMap

const DIRECTIONAL_ICON_PATTERN = /^((chevron|arrow)-(back|forward|undo|redo)|send|list)/

function DirectionalGlyph(props: ComponentProps<typeof Ionicons>): ReactElement {
  const isRtl = useIsRtl()
  return <Ionicons {...props} style={isRtl && { transform: [{ scaleX: -1 }] }} />
}

interface IconProps {
  name: IconName
  size?: number
  color?: ColorToken
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string
}

/** Icons that point along the reading direction are mirrored in right-to-left layouts. */
export function Icon({ name, size = 22, color = 'text', label }: IconProps): ReactElement {
  const colors = useThemeColors()
  const Glyph = DIRECTIONAL_ICON_PATTERN.test(name) ? DirectionalGlyph : Ionicons

  if (label === undefined) return <Glyph name={name} size={size} color={colors[color]} aria-hidden />
  return <Glyph name={name} size={size} color={colors[color]} role='img' aria-label={label} />
}
