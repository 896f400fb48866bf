import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native'
import type { ReactElement, RefAttributes } from 'react'
import { View } from 'react-native'

/** Decides how many rows the first frame mounts. The list then uses the average of the measured rows. */
const ESTIMATED_ROW_HEIGHT_DP = 64
const FILL_STYLE = { flex: 1 }

export type RecyclerListProps<Item> = LegendListProps<Item> & RefAttributes<LegendListRef>

/** A list that fills its parent, mounts only the rows near its viewport, and reuses a row's components for other items. */
export function RecyclerList<Item>({ testID, ...props }: RecyclerListProps<Item>): ReactElement {
  return (
    <View testID={testID} style={FILL_STYLE}>
      <LegendList
        recycleItems
        style={FILL_STYLE}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_DP}
        // Legend List renders a row again only when its item or `extraData` changes, not for a new `renderItem`.
        extraData={props.renderItem}
        {...props}
      />
    </View>
  )
}
