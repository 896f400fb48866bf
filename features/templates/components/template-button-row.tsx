import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { copyText } from '@/components/common/copy-text'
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
  copy_code: 'copy-outline',
  otp: 'copy-outline',
  catalog: 'storefront-outline',
  flow: 'list-outline',
  spm: 'pricetag-outline',
  mpm: 'pricetags-outline'
}

interface TemplateButtonRowProps {
  button: TemplateButton
  /** The button's parameter; empty if it has none. */
  value: string
  onLongPress?: () => void
}

/** The buttons are for the customer. Here, the team can only open a complete link and copy a code. */
export function TemplateButtonRow({ button, value, onLongPress }: TemplateButtonRowProps): ReactElement {
  const { t } = useTranslation('templates')
  const { type, text, url } = button
  const isCodeButton = type === 'copy_code' || type === 'otp'
  const hasCode = isCodeButton && value !== ''
  const content = (
    <>
      <Separator className='bg-bubble-link/25' />
      <View className='min-h-11 flex-row items-center justify-center gap-1.5 px-3 py-1.5'>
        <Icon name={ICONS[type]} size={16} color='bubbleLink' />
        <Text variant='preview' color='bubbleLink' className='shrink text-center font-medium'>
          {isCodeButton && !text ? t('copyCode') : text}
        </Text>
        {hasCode && (
          <Text variant='label' className='shrink rounded-md bg-quote-outgoing px-1.5 py-0.5 font-semibold'>
            {value}
          </Text>
        )}
      </View>
    </>
  )

  if (hasCode) {
    return (
      <Pressable onPress={() => void copyText(value)} onLongPress={onLongPress}>
        {content}
      </Pressable>
    )
  }
  if (type !== 'url' || url === null || getPlaceholderNames(url).length > 0) return content
  return (
    <Pressable accessibilityRole='link' onPress={() => openLink(url)} onLongPress={onLongPress}>
      {content}
    </Pressable>
  )
}
