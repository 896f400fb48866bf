import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { IconName } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { TOPIC_ICONS } from '@/features/chats/utils/chat-appearance'
import { MAX_TEXT_LENGTH } from '@/features/messages/schemas/message.schema'
import { TOPICS } from '@/types/topic'

import { AUTOMATION_ACTIONS, type AutomationAction } from '../schemas/automation.schema'
import { type RuleControl, RuleSelectField, RuleTextField } from './rule-fields'
import { TeamMemberField, TemplateField } from './site-option-fields'

const ACTION_ICONS: Record<AutomationAction, IconName> = {
  send_text: 'send-outline',
  send_template: 'reader-outline',
  assign: 'person-outline',
  set_topic: 'pricetag-outline',
  close_chat: 'checkmark-circle-outline'
}

function FirstReplyAction(): ReactElement {
  const { t } = useTranslation('automations')
  return (
    <View>
      <Text variant='label' color='textMuted'>
        {t('then')}
      </Text>
      <ListRow
        icon='person-outline'
        title={t('actions.assign_to_author')}
        subtitle={t('form.firstReplyHint')}
        className='px-0'
      />
    </View>
  )
}

export function ActionFields({ control }: { control: RuleControl }): ReactElement {
  const { t } = useTranslation(['automations', 'common'])
  const action = useWatch({ control, name: 'action' })
  const trigger = useWatch({ control, name: 'trigger' })
  if (trigger === 'first_reply') return <FirstReplyAction />

  const actionOptions = AUTOMATION_ACTIONS.map((value) => ({
    value,
    label: t(`actions.${value}`),
    icon: ACTION_ICONS[value]
  }))
  const topicOptions = TOPICS.map((value) => ({
    value,
    label: t(`common:topics.${value}`),
    icon: TOPIC_ICONS[value],
    iconTone: value
  }))

  return (
    <>
      <RuleSelectField control={control} name='action' label={t('then')} options={actionOptions} />
      {action === 'send_text' && (
        <RuleTextField
          multiline
          control={control}
          name='actionValues.send_text'
          label={t('form.message')}
          maxLength={MAX_TEXT_LENGTH}
        />
      )}
      {action === 'send_template' && <TemplateField control={control} />}
      {action === 'assign' && <TeamMemberField control={control} />}
      {action === 'set_topic' && (
        <RuleSelectField
          control={control}
          name='actionValues.set_topic'
          label={t('form.topic')}
          options={topicOptions}
        />
      )}
    </>
  )
}
