import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar'
import { useCapability } from '@/hooks/use-capability'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useAwayText } from '../hooks/use-availability'
import type { Availability } from '../schemas/team.schema'

interface AvailabilityAvatarProps {
  name: string
  availability: Availability | undefined
  size: number
  hasRing?: boolean
}

/** An avatar with a dot: green for Available, and grey with a bar for Away. */
export function AvailabilityAvatar({ availability, ...avatarProps }: AvailabilityAvatarProps): ReactElement {
  const hasAvailability = useCapability('availability')
  const isAway = useAwayText(availability) !== null

  return (
    <View>
      <Avatar {...avatarProps} />
      {hasAvailability && availability && (
        <View
          className={mergeClassNames(
            'absolute -bottom-0.5 -end-0.5 h-3.5 w-3.5 items-center justify-center rounded-full border-2 border-surface',
            isAway ? 'bg-control-border' : 'bg-available-fill'
          )}
        >
          {isAway && <View className='h-0.5 w-1.5 rounded-full bg-surface' />}
        </View>
      )}
    </View>
  )
}
