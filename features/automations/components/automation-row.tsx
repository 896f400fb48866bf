import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/ui/list-row'
import { Switch } from '@/components/ui/switch'
import { Tag } from '@/components/ui/tag'
import { Text } from '@/components/ui/text'

import { useActionText, useTriggerText } from '../hooks/use-rule-text'
import { useSetAutomationEnabled } from '../queries/use-mutations'
import type { Automation } from '../schemas/automation.schema'

const MAX_ACTION_LINE_COUNT = 3

interface RuleClauseProps {
  clause: 'when' | 'then'
  text: string
  isEnabled: boolean
}

function RuleClause({ clause, text, isEnabled }: RuleClauseProps): ReactElement {
  const { t } = useTranslation('automations')

  return (
    <View className='flex-row gap-2'>
      <View className='pt-0.5'>
        <Text variant='label' color={isEnabled ? 'actionText' : 'textMuted'}>
          {t(clause)}
        </Text>
        {/* The other label, hidden, gives both lines the same indent in any language and text size. */}
        <Text aria-hidden variant='label' className='h-0 opacity-0'>
          {t(clause === 'when' ? 'then' : 'when')}
        </Text>
      </View>
      <Text
        variant='preview'
        color='textMuted'
        numberOfLines={clause === 'then' ? MAX_ACTION_LINE_COUNT : undefined}
        className='flex-1'
      >
        {text}
      </Text>
    </View>
  )
}

export function AutomationRow({ automation, canEdit }: { automation: Automation; canEdit: boolean }): ReactElement {
  const { t } = useTranslation('automations')
  const navigation = useNavigation()
  const triggerText = useTriggerText(automation)
  const actionText = useActionText(automation)
  const mutation = useSetAutomationEnabled(automation.id)
  const isEnabled = mutation.isPending ? mutation.variables : automation.enabled

  const rowProps = {
    title: automation.name,
    className: 'py-3.5',
    subtitle: (
      <View className='gap-0.5 pt-1'>
        <RuleClause clause='when' text={triggerText} isEnabled={isEnabled} />
        <RuleClause clause='then' text={actionText} isEnabled={isEnabled} />
      </View>
    )
  }

  if (!canEdit) {
    return (
      <ListRow
        {...rowProps}
        trailing={<Tag label={t(isEnabled ? 'on' : 'off')} tone={isEnabled ? 'action' : 'neutral'} />}
      />
    )
  }

  return (
    <ListRow
      {...rowProps}
      onPress={() => navigation.navigate('AutomationForm', { automationId: automation.id })}
      control={<Switch label={automation.name} value={isEnabled} onValueChange={mutation.mutate} />}
    />
  )
}
