import { type ReactElement, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { RoundAction } from '@/components/ui/round-action'
import { Sheet } from '@/components/ui/sheet'
import { useAccountClient } from '@/context/account-client-context'
import { CancelUploadDialog } from '@/features/media/components/cancel-upload-dialog'
import { MessageBubble } from '@/features/messages/components/message-bubble'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useMessageActions } from '../../hooks/use-message-actions'
import { canReactTo } from '../../utils/message-actions'
import { BubbleColumn } from '../message-list/bubble-column'
import { ReactionPicker } from './reaction-picker'

const ACTION_COLUMN_COUNT = 4
const MAX_BUBBLE_HEIGHT_FRACTION = 0.42

interface MessageActionSheetProps {
  message: TimelineMessage
  contactName: string
  isWindowExpired: boolean
  onReply: (message: TimelineMessage) => void
  onClose: () => void
}

/** The long-press overlay: a copy of the bubble, the reactions and the message's actions. */
export function MessageActionSheet({
  message,
  contactName,
  isWindowExpired,
  onReply,
  onClose
}: MessageActionSheetProps): ReactElement {
  const { height } = useWindowDimensions()
  const actions = useMessageActions(message, isWindowExpired, onReply)
  const client = useAccountClient()
  const canReact = !isWindowExpired && canReactTo(message, client.getSiteTimeMs())
  const [isConfirming, setIsConfirming] = useState(false)

  const deletion = actions.find(({ isDeletingAttachment }) => isDeletingAttachment)
  if (isConfirming && deletion) return <CancelUploadDialog onConfirm={deletion.onPress} onClose={onClose} />

  // Four columns would leave the fifth action alone in its row.
  const columnClassName = actions.length > ACTION_COLUMN_COUNT ? 'w-1/3' : 'w-1/4'

  const accessory = (
    <View className='gap-2 px-3 pb-2'>
      <View
        className='overflow-hidden'
        style={{ maxHeight: height * MAX_BUBBLE_HEIGHT_FRACTION, pointerEvents: 'none' }}
      >
        <BubbleColumn message={message}>
          <MessageBubble message={message} contactName={contactName} />
        </BubbleColumn>
      </View>
      {canReact && <ReactionPicker message={message} onClose={onClose} />}
    </View>
  )

  return (
    <Sheet isOpen accessory={accessory} onClose={onClose}>
      <View
        className={mergeClassNames('flex-row flex-wrap px-3', actions.length < ACTION_COLUMN_COUNT && 'justify-evenly')}
      >
        {actions.map(({ onPress, isDeletingAttachment, ...action }) => (
          <RoundAction
            key={action.label}
            {...action}
            className={columnClassName}
            onPress={() => {
              if (isDeletingAttachment) return setIsConfirming(true)
              onClose()
              onPress()
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}
