import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/ui/avatar'
import type { IconName } from '@/components/ui/icon'
import { useTeam } from '@/features/accounts/queries/use-queries'
import { TOPIC_ICONS } from '@/features/chats/utils/chat-appearance'
import { MAX_TEXT_LENGTH } from '@/features/messages/schemas/message.schema'
import { useTemplates } from '@/features/templates/queries/use-queries'
import { formatIdentifier } from '@/features/templates/utils/format-identifier'
import { formatLanguageTag } from '@/features/templates/utils/language-names'
import { getTemplateFields } from '@/features/templates/utils/template-fields'
import { TOPICS } from '@/types/topic'

import { AUTOMATION_ACTIONS, type AutomationAction } from '../schemas/automation.schema'
import { type RuleControl, RuleSelectField, RuleTextField } from './rule-fields'

const ACTION_ICONS: Record<AutomationAction, IconName> = {
  send_text: 'send-outline',
  send_template: 'reader-outline',
  assign: 'person-outline',
  set_topic: 'pricetag-outline',
  close_chat: 'checkmark-circle-outline'
}

export function ActionFields({ control }: { control: RuleControl }): ReactElement {
  const { t } = useTranslation(['automations', 'common'])
  const action = useWatch({ control, name: 'action' })
  const { data: templates = [] } = useTemplates()
  const { data: team = [] } = useTeam()

  const actionOptions = AUTOMATION_ACTIONS.map((value) => ({
    value,
    label: t(`actions.${value}`),
    icon: ACTION_ICONS[value]
  }))
  const templateOptions = templates
    .filter((template) => getTemplateFields(template).length === 0)
    .map(({ id, name, language }) => ({
      value: id,
      label: formatIdentifier(name),
      subtitle: formatLanguageTag(language)
    }))
  const memberOptions = team.map(({ id, name, role }) => ({
    value: id,
    label: name,
    subtitle: t(`common:roles.${role}`),
    leading: <Avatar name={name} size={36} />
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
      {action === 'send_template' && (
        <RuleSelectField
          control={control}
          name='actionValues.send_template'
          label={t('form.template')}
          hint={t('form.templateHint')}
          options={templateOptions}
        />
      )}
      {action === 'assign' && (
        <RuleSelectField
          control={control}
          name='actionValues.assign'
          label={t('form.member')}
          options={memberOptions}
        />
      )}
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
