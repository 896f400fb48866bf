import { type ReactElement, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'

import { mergeClassNames } from '@/lib/ui/class-names'

const PULSE_DURATION_MS = 800
const PULSE_MIN_OPACITY = 0.45
const INFINITE_REPEAT_COUNT = -1

/** Pulses the `SkeletonBlock`s inside it and is announced as "Loading". */
export function Skeleton({ className, children }: { className?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), INFINITE_REPEAT_COUNT, true))
    return () => cancelAnimation(opacity)
  }, [opacity])

  return (
    <Animated.View accessible role='progressbar' aria-label={t('loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  )
}

/** A grey shape; `className` sets its size and corner radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={mergeClassNames('rounded-md bg-surface-muted', className)} />
}

interface ListSkeletonProps {
  rowCount?: number
  /** 0 omits the avatar. */
  avatarSize?: number
  hasTags?: boolean
}

export function ListSkeleton({ rowCount = 8, avatarSize = 44, hasTags = false }: ListSkeletonProps): ReactElement {
  return (
    <View className='shrink overflow-hidden'>
      <Skeleton>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className='flex-row items-center gap-3 px-4 py-3'>
            {avatarSize > 0 && (
              <View className='rounded-full bg-surface-muted' style={{ width: avatarSize, height: avatarSize }} />
            )}
            <View className='flex-1 gap-2.5'>
              <SkeletonBlock className={index % 2 === 0 ? 'h-4 w-2/5' : 'h-4 w-1/2'} />
              <SkeletonBlock className={index % 3 === 0 ? 'h-3.5 w-4/5' : 'h-3.5 w-2/3'} />
              {hasTags && <SkeletonBlock className='h-[18px] w-1/3' />}
            </View>
          </View>
        ))}
      </Skeleton>
    </View>
  )
}
