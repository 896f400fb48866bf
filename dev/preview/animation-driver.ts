import { Animated } from 'react-native'

const createAnimatedEvent = Animated.event

/** FlashList's sticky headers always request the native animation driver, which a browser lacks. */
const createJavaScriptEvent: typeof Animated.event = (mapping, config) =>
  createAnimatedEvent(mapping, { ...config, useNativeDriver: false })

Object.assign(Animated, { event: createJavaScriptEvent })
