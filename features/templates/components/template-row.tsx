import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HighlightedText } from '@/components/common/highlighted-text'
import { Icon, type IconName } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { Tag } from '@/components/ui/tag'
import { Text } from '@/components/ui/text'
import { stripFormatting } from '@/lib/text/text-formatting'
import type { SearchQuery } from '@/lib/text/text-search'

import type { Template } from '../schemas/template.schema'
import { formatIdentifier } from '../utils/format-identifier'
import { formatLanguageTag } from '../utils/language-names'
import { PLACEHOLDER_PATTERN } from '../utils/placeholders'
import type { TemplateRestriction } from '../utils/template-restriction'

const HEADER_ICONS: Record<Template['headerType'], IconName> = {
  none: 'reader-outline',
  text: 'reader-outline',
  image: 'image-outline',
  video: 'videocam-outline',
  document: 'document-attach-outline',
  location: 'location-outline',
  product: 'pricetag-outline',
  unknown: 'reader-outline'
}

const CATEGORIES = [
  { name: 'utility', tone: 'success' },
  { name: 'marketing', tone: 'warning' },
  { name: 'authentication', tone: 'action' }
] as const

function CategoryTag({ category }: { category: string }): ReactElement {
  const { t } = useTranslation('templates')
  const name = category.toLowerCase()
  const knownCategory = CATEGORIES.find((entry) => entry.name === name)
  if (!knownCategory) return <Tag label={formatIdentifier(name)} />
  return <Tag label={t(`categories.${knownCategory.name}`)} tone={knownCategory.tone} />
}

interface TemplateRowProps {
  template: Template
  query: SearchQuery
  hasLanguageTag: boolean
  /** Disables the row, which then names this reason. */
  restriction: TemplateRestriction | null
  onPress: (template: Template) => void
}

export function TemplateRow({ template, query, hasLanguageTag, restriction, onPress }: TemplateRowProps): ReactElement {
  const { t } = useTranslation('templates')
  const isDisabled = restriction !== null

  return (
    <Pressable feedback='highlight' disabled={isDisabled} onPress={() => onPress(template)}>
      <View className='flex-row items-center gap-3 px-4 py-3'>
        <View className='self-start'>
          <IconCircle
            icon={
              restriction === 'blocked' || restriction === 'optedOut'
                ? 'ban-outline'
                : HEADER_ICONS[template.headerType]
            }
            tone={isDisabled ? 'neutral' : 'action'}
          />
        </View>
        <View className='flex-1 gap-0.5'>
          <HighlightedText
            text={formatIdentifier(template.name)}
            query={query}
            variant='row'
            color={isDisabled ? 'textMuted' : 'text'}
            numberOfLines={1}
          />
          <HighlightedText
            text={stripFormatting(template.bodyText)}
            placeholderPattern={PLACEHOLDER_PATTERN}
            query={query}
            variant='preview'
            color='textMuted'
            numberOfLines={2}
          />
          <View className='flex-row flex-wrap gap-1.5 pt-1'>
            <CategoryTag category={template.category} />
            {hasLanguageTag && <Tag label={formatLanguageTag(template.language)} />}
          </View>
          {isDisabled && (
            <Text variant='label' className='pt-1'>
              {t(`restrictions.${restriction}`)}
            </Text>
          )}
        </View>
        {!isDisabled && <Icon name='chevron-forward' size={18} color='controlBorder' />}
      </View>
      <Separator className='ms-16' />
    </Pressable>
  )
}
