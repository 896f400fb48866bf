import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import type { TemplateIssue } from '@/features/templates/utils/template-validation'

/** Null for an empty field, which is counted instead. */
const CORRECTIONS_BY_ISSUE_CODE = {
  required: null,
  mediaRequired: null,
  mediaType: 'changeFile',
  lineBreak: 'removeLineBreak',
  tab: 'removeTab',
  consecutiveSpaces: 'removeSpaces',
  foreignLink: 'correctLink',
  headerTooLong: 'shortenText',
  bodyTooLong: 'shortenText',
  valueTooLong: 'shortenText'
} as const

interface TemplateSendBarProps {
  issues: TemplateIssue[]
  isSending: boolean
  onSend: () => void
}

export function TemplateSendBar({ issues, isSending, onSend }: TemplateSendBarProps): ReactElement {
  const { t } = useTranslation(['templates', 'common'])
  // A field's own error can be scrolled out of view, whereas this bar is always visible.
  const [correction] = issues.flatMap(({ code }) => CORRECTIONS_BY_ISSUE_CODE[code] ?? [])

  function getStatusText(): string {
    if (correction) return t(`corrections.${correction}`)
    if (issues.length > 0) return t('form.fieldsLeft', { count: issues.length })
    return t('form.ready')
  }

  return (
    <View className='flex-row items-center gap-3'>
      <Text
        variant='preview'
        color={correction ? 'dangerText' : 'textMuted'}
        aria-live='polite'
        numberOfLines={2}
        className='flex-1'
      >
        {getStatusText()}
      </Text>
      <Button
        icon='send'
        label={t('common:actions.send')}
        isDisabled={issues.length > 0}
        isLoading={isSending}
        onPress={onSend}
        className='w-1/2'
      />
    </View>
  )
}
