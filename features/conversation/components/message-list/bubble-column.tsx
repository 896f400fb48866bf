import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { usePaneWidthDp } from '@/context/pane-context'
import type { Message } from '@/features/messages/schemas/message.schema'

const MAX_WIDTH_DP = 520
/** From this pane width, 80% of a row is more than `MAX_WIDTH_DP`. */
const MIN_WIDE_PANE_WIDTH_DP = 650

const COLUMN_CLASSES = { in: 'self-start', out: 'self-end', note: 'w-full self-center' }

/** Aligns a bubble to its sender's side. A note takes the full width, up to `MAX_WIDTH_DP`. */
export function BubbleColumn({ message, children }: { message: Message; children: ReactNode }): ReactElement {
  const isWidePane = usePaneWidthDp() >= MIN_WIDE_PANE_WIDTH_DP
  const isNote = message.type === 'note'

  return (
    <View
      className={COLUMN_CLASSES[isNote ? 'note' : message.direction]}
      style={{ maxWidth: isWidePane || isNote ? MAX_WIDTH_DP : '80%' }}
    >
      {children}
    </View>
  )
}
