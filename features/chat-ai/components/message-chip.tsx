import type { ComponentProps, ReactElement } from 'react'

import { Chip } from '@/components/ui/chip'

type MessageChipProps = Pick<ComponentProps<typeof Chip>, 'label' | 'accessibilityLabel' | 'icon' | 'onPress'>

export function MessageChip(props: MessageChipProps): ReactElement {
  return <Chip {...props} tone='ai' size='small' appearance='bordered' className='max-w-full border-ai-text/25' />
}
