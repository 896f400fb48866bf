import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { getHitSlop } from '@/constants/layout'
import type { DraftKind } from '@/features/outbox/schemas/draft.schema'
import { mergeClassNames } from '@/lib/ui/class-names'

/** Shared with the microphone, which takes this button's position. */
export const BUTTON_SIZE_DP = 40

interface SendButtonProps {
  kind: DraftKind
  isDisabled: boolean
  onPress: () => void
}

export function SendButton({ kind, isDisabled, onPress }: SendButtonProps): ReactElement {
  const { t } = useTranslation(['composer', 'common'])
  const isNote = kind === 'note'
  return (
    <Pressable
      aria-label={isNote ? t('privateNote.add') : t('common:actions.send')}
      disabled={isDisabled}
      hitSlop={getHitSlop(BUTTON_SIZE_DP)}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-10 w-10 items-center justify-center rounded-full',
        isNote ? 'bg-note-accent' : 'bg-action-fill ps-0.5',
        isDisabled && 'opacity-40'
      )}
    >
      {isNote ? <Icon name='checkmark' color='noteContainer' /> : <Icon name='send' size={19} color='onFill' />}
    </Pressable>
  )
}
