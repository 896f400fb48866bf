import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateTimeField } from '@/components/common/date-time-field'
import type { IconName } from '@/components/ui/icon'
import { useCapability } from '@/hooks/use-capability'

import { AUTOMATION_TRIGGERS, type AutomationTrigger } from '../schemas/automation.schema'
import { MAX_KEYWORD_LENGTH } from '../schemas/automation-form.schema'
import { formatHourCount } from '../utils/hour-count'
import {
  DEFAULT_OPENING_HOURS,
  type OpeningHours,
  parseOpeningHours,
  serializeOpeningHours
} from '../utils/opening-hours'
import { type RuleControl, RuleSelectField, RuleTextField } from './rule-fields'

const PRESET_HOUR_COUNTS = [1, 4, 12, 24, 48, 72, 168]

const TRIGGER_ICONS: Record<AutomationTrigger, IconName> = {
  new_chat: 'chatbubble-outline',
  keyword: 'text-outline',
  outside_hours: 'moon-outline',
  no_reply: 'hourglass-outline',
  chat_closed: 'checkmark-circle-outline',
  first_reply: 'arrow-undo-outline'
}

function OpeningHoursFields({ control }: { control: RuleControl }): ReactElement {
  const { t } = useTranslation('automations')
  const { field, fieldState } = useController({ control, name: 'triggerValues.outside_hours' })
  const hours = parseOpeningHours(field.value) ?? DEFAULT_OPENING_HOURS

  function changeHours(changes: Partial<OpeningHours>): void {
    field.onChange(serializeOpeningHours({ ...hours, ...changes }))
  }

  return (
    <>
      <DateTimeField
        mode='time'
        label={t('form.opensAt')}
        value={hours.opensAt}
        onChange={(opensAt) => changeHours({ opensAt })}
      />
      <DateTimeField
        mode='time'
        label={t('form.closesAt')}
        value={hours.closesAt}
        onChange={(closesAt) => changeHours({ closesAt })}
        error={fieldState.error && t('errors.equalTimes')}
      />
    </>
  )
}

function HourCountField({ control }: { control: RuleControl }): ReactElement {
  const { t } = useTranslation('automations')
  const selectedHourCount = Number(useWatch({ control, name: 'triggerValues.no_reply' }))
  const options = [...new Set([...PRESET_HOUR_COUNTS, selectedHourCount])]
    .filter((hourCount) => hourCount > 0)
    .sort((first, second) => first - second)
    .map((hourCount) => ({ value: String(hourCount), label: formatHourCount(hourCount, t) }))

  return (
    <RuleSelectField control={control} name='triggerValues.no_reply' label={t('form.waitTime')} options={options} />
  )
}

export function TriggerFields({ control }: { control: RuleControl }): ReactElement {
  const { t } = useTranslation('automations')
  const trigger = useWatch({ control, name: 'trigger' })
  const canAssignOnReply = useCapability('assign_on_reply')
  const triggers = AUTOMATION_TRIGGERS.filter((value) => value !== 'first_reply' || canAssignOnReply)
  const options = triggers.map((value) => ({
    value,
    label: t(`triggers.${value}`),
    icon: TRIGGER_ICONS[value]
  }))

  return (
    <>
      <RuleSelectField control={control} name='trigger' label={t('when')} options={options} />
      {trigger === 'keyword' && (
        <RuleTextField
          control={control}
          name='triggerValues.keyword'
          label={t('form.keyword')}
          autoCapitalize='none'
          maxLength={MAX_KEYWORD_LENGTH}
        />
      )}
      {trigger === 'outside_hours' && <OpeningHoursFields control={control} />}
      {trigger === 'no_reply' && <HourCountField control={control} />}
    </>
  )
}
