import type { ReactElement } from 'react'

import { useFormatter } from '@/hooks/use-formatter'

import { Text } from './text'

interface CharacterCounterProps {
  count: number
  limit: number
}

export function CharacterCounter({ count, limit }: CharacterCounterProps): ReactElement {
  const { formatNumber } = useFormatter()

  return (
    <Text variant='caption' color={count > limit ? 'dangerText' : 'textMuted'} hasTabularDigits>
      {`${formatNumber(count)}/${formatNumber(limit)}`}
    </Text>
  )
}
