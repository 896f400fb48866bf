import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Circle, G, Path, Rect, Svg } from 'react-native-svg'

import { useThemeColors } from '@/context/theme-context'

const WIDTH_DP = 168
const HEIGHT_DP = 120

interface BellSceneProps {
  /** The bell's rotation around its hook. The clapper trails it. */
  swingDegrees: number
  heightDp?: number
  children: ReactNode
}

/** A shop-door bell on its scrolled wall bracket. `children` are drawn over it. */
function BellScene({ swingDegrees, heightDp = HEIGHT_DP, children }: BellSceneProps): ReactElement {
  const colors = useThemeColors()

  return (
    <View aria-hidden>
      <Svg width={(heightDp * WIDTH_DP) / HEIGHT_DP} height={heightDp} viewBox={`0 0 ${WIDTH_DP} ${HEIGHT_DP}`}>
        <G fill='none' strokeWidth={3} strokeLinecap='round' strokeLinejoin='round'>
          <Circle cx={84} cy={60} r={60} fill={colors.actionContainer} />
          <Path
            d='M43 29V51M43 44C60 44 56 17 73 17C81 17 84 23 84 30M43 34C50 34 52 26 47 25'
            stroke={colors.actionText}
          />
          <G transform={`rotate(${swingDegrees} 84 30)`}>
            <Circle cx={84} cy={35} r={4.5} stroke={colors.actionText} />
            <Circle cx={84 + swingDegrees / 2} cy={88} r={7} fill={colors.actionText} />
            <Path
              d='M84 39C97 39 103 49 104 60C105 70 107 75 111 80H57C61 75 63 70 64 60C65 49 71 39 84 39Z'
              fill={colors.actionFill}
            />
            <Rect
              x={52}
              y={78}
              width={64}
              height={10}
              rx={5}
              fill={colors.actionFill}
              stroke={colors.actionContainer}
              strokeWidth={2}
            />
            <Path d='M71 61C71.5 54 74 49 79 47' stroke={colors.onFill} strokeOpacity={0.7} />
          </G>
          {children}
        </G>
      </Svg>
    </View>
  )
}

/** The bell rings for a customer's first message. */
export function RingingBell(): ReactElement {
  const colors = useThemeColors()

  return (
    <BellScene swingDegrees={-14}>
      <Path d='M54 66Q52 76 57 85M45 66Q42 79 49 91' stroke={colors.actionText} strokeOpacity={0.55} />
      <Path
        d='M129 12H153A12 12 0 0 1 165 24V28A12 12 0 0 1 153 40H134L123 48V38A12 12 0 0 1 117 28V24A12 12 0 0 1 129 12Z'
        fill={colors.surface}
        stroke={colors.actionText}
        strokeWidth={2.5}
      />
      {[131, 141, 151].map((x) => (
        <Circle key={x} cx={x} cy={26} r={2.75} fill={colors.actionText} />
      ))}
    </BellScene>
  )
}

/** The bell hangs still, because every customer has an answer. */
export function RestingBell({ heightDp }: { heightDp?: number }): ReactElement {
  const colors = useThemeColors()

  return (
    <BellScene swingDegrees={0} heightDp={heightDp}>
      <Path
        d='M148 14Q149 23 158 24Q149 25 148 34Q147 25 138 24Q147 23 148 14ZM14 78Q15 84 21 85Q15 86 14 92Q13 86 7 85Q13 84 14 78Z'
        fill={colors.actionText}
        fillOpacity={0.55}
      />
      <Circle cx={130} cy={98} r={17} fill={colors.successFill} stroke={colors.surface} />
      <Path d='M123 98L128 103L137 93' stroke={colors.onFill} />
    </BellScene>
  )
}
