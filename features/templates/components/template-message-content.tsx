import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

import type { RenderedTemplate } from '../schemas/template.schema'
import { formatIdentifier } from '../utils/format-identifier'
import { TemplateButtonRow } from './template-button-row'

interface TemplateMessageContentProps {
  template: RenderedTemplate
  /** Decorates the header text, as `renderText` does for the body. */
  renderHeader?: (headerText: string) => ReactNode
  onLongPress?: () => void
  /** The body, with its own padding. */
  children: ReactNode
}

/** The parts of a template bubble around its body: name, header text, footer and buttons. */
export function TemplateMessageContent({
  template,
  renderHeader,
  onLongPress,
  children
}: TemplateMessageContentProps): ReactElement {
  const { t } = useTranslation('templates')

  return (
    <View className='pt-2'>
      {template.name ? (
        <View className='flex-row items-center gap-1 px-3 pb-0.5'>
          <Icon name='reader-outline' size={13} color='bubbleMetadata' />
          <Text variant='caption' color='bubbleMetadata' numberOfLines={1} className='shrink'>
            {t('bubbleLabel', { name: formatIdentifier(template.name) })}
          </Text>
        </View>
      ) : null}
      {template.headerText ? (
        <Text className='px-3 pb-0.5 font-semibold'>{renderHeader?.(template.headerText) ?? template.headerText}</Text>
      ) : null}
      {children}
      {template.footerText ? (
        <Text variant='label' color='bubbleMetadata' className='px-3 pb-2 font-normal'>
          {template.footerText}
        </Text>
      ) : null}
      {template.buttons.map((button, index) => (
        <TemplateButtonRow
          key={index}
          button={button}
          value={template.parameters?.buttons[index] ?? ''}
          onLongPress={onLongPress}
        />
      ))}
    </View>
  )
}
