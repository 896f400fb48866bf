import { configure } from '@testing-library/react-native'
import { Dimensions, ScrollView, View } from 'react-native'

import { MIN_SPLIT_WIDTH_DP } from '@/constants/layout'

const VIEWPORT_WIDTH_DP = 390
const VIEWPORT_HEIGHT_DP = 900
const ROW_HEIGHT_DP = 30

// `findBy` queries wait for real HTTP responses, which are slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 })

// The preset's window is 750 dp wide, which would select the two-pane layout.
Dimensions.set({ window: { ...Dimensions.get('window'), width: MIN_SPLIT_WIDTH_DP - 1 } })

// Jest has no layout engine, so every list measures a viewport that holds 30 rows.
View.prototype.measure = (callback) => callback(0, 0, VIEWPORT_WIDTH_DP, ROW_HEIGHT_DP, 0, 0)
ScrollView.prototype.measure = (callback) => callback(0, 0, VIEWPORT_WIDTH_DP, VIEWPORT_HEIGHT_DP, 0, 0)

// As on a phone, the scroll event follows its command asynchronously.
ScrollView.prototype.scrollTo = function ({ x = 0, y = 0 }) {
  queueMicrotask(() => this.props.onScroll?.({ nativeEvent: { contentOffset: { x, y } } }))
}
