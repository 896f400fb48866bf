import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/chip'
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet'
import { useUpdateChat } from '@/features/chats/queries/use-mutations'
import type { Chat } from '@/features/chats/schemas/chat.schema'

export function StatusChip({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('conversation')
  const { mutate: updateChat } = useUpdateChat()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const label = t(`status.${chat.status}`)
  const options: SheetOption<Chat['status']>[] = [
    {
      value: 'open',
      icon: 'chatbubble-outline',
      iconTone: 'success',
      label: t('status.open'),
      subtitle: t('status.openHint')
    },
    {
      value: 'closed',
      icon: 'checkmark-circle-outline',
      iconTone: 'expired',
      label: t('status.closed'),
      subtitle: t('status.closedHint')
    }
  ]

  return (
    <>
      <Chip
        size='small'
        tone={chat.status === 'open' ? 'success' : 'expired'}
        label={label}
        accessibilityLabel={t('strip.status', { status: label })}
        hasMenu
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('status.title')}
        options={options}
        selectedValue={chat.status}
        onSelect={(status) => updateChat({ chatId: chat.id, patch: { status } })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
