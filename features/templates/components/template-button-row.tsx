import type { ReactElement } from 'react'
import { View } from 'react-native'

import { openLink } from '@/components/common/open-link'
import { Icon, type IconName } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { Text } from '@/components/ui/text'

import type { TemplateButton } from '../schemas/template.schema'
import { getPlaceholderNames } from '../utils/placeholders'

const ICONS: Record<TemplateButton['type'], IconName> = {
  quick_reply: 'arrow-undo-outline',
  url: 'open-outline',
  phone: 'call-outline',
  copy_code: 'copy-outline'
}

interface TemplateButtonRowProps {
  button: TemplateButton
  onLongPress?: () => void
}

/** The buttons are for the customer. Only a complete link is pressable here, so the team can check its target. */
export function TemplateButtonRow({ button, onLongPress }: TemplateButtonRowProps): ReactElement {
  const { type, text, url } = button
  const content = (
    <>
      <Separator className='bg-bubble-link/25' />
      <View className='min-h-11 flex-row items-center justify-center gap-1.5 px-3 py-1.5'>
        <Icon name={ICONS[type]} size={16} color='bubbleLink' />
        <Text variant='preview' color='bubbleLink' className='shrink text-center font-medium'>
          {text}
        </Text>
      </View>
    </>
  )

  if (type !== 'url' || url === null || getPlaceholderNames(url).length > 0) return content
  return (
    <Pressable accessibilityRole='link' onPress={() => openLink(url)} onLongPress={onLongPress}>
      {content}
    </Pressable>
  )
}
