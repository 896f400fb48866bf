import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/ui/avatar'
import { Button } from '@/components/ui/button'
import { Field } from '@/components/ui/field'
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'
import { useTeam } from '@/features/accounts/queries/use-queries'
import { useTemplates } from '@/features/templates/queries/use-queries'
import { formatIdentifier } from '@/features/templates/utils/format-identifier'
import { formatLanguageTag } from '@/features/templates/utils/language-names'
import { getTemplateFields } from '@/features/templates/utils/template-fields'
import { getSiteOnlyReason } from '@/features/templates/utils/template-restriction'
import { useErrorMessage } from '@/hooks/use-error-message'

import { type RuleControl, RuleSelectField } from './rule-fields'

/** Replaces a select field while its options load, or with Retry if they have failed to. */
function FieldFallback({ label, query }: { label: string; query: UseQueryResult }): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()

  if (query.error) {
    return (
      <Field label={label} error={getErrorMessage(query.error)}>
        <Button variant='tonal' label={t('actions.retry')} onPress={() => void query.refetch()} />
      </Field>
    )
  }
  return (
    <Field label={label}>
      <Skeleton>
        <SkeletonBlock className='h-12 rounded-xl' />
      </Skeleton>
    </Field>
  )
}

export function TemplateField({ control }: { control: RuleControl }): ReactElement {
  const { t } = useTranslation('automations')
  const query = useTemplates()
  if (query.data === undefined) return <FieldFallback label={t('form.template')} query={query} />

  const options = query.data
    .filter((template) => getTemplateFields(template).length === 0 && getSiteOnlyReason(template) === null)
    .map(({ id, name, language }) => ({
      value: id,
      label: formatIdentifier(name),
      subtitle: formatLanguageTag(language)
    }))
  return (
    <RuleSelectField
      control={control}
      name='actionValues.send_template'
      label={t('form.template')}
      hint={t('form.templateHint')}
      options={options}
    />
  )
}

export function TeamMemberField({ control }: { control: RuleControl }): ReactElement {
  const { t } = useTranslation(['automations', 'common'])
  const query = useTeam()
  if (query.data === undefined) return <FieldFallback label={t('form.member')} query={query} />

  const options = query.data.map(({ id, name, role }) => ({
    value: id,
    label: name,
    subtitle: t(`common:roles.${role}`),
    leading: <Avatar name={name} size={36} />
  }))
  return <RuleSelectField control={control} name='actionValues.assign' label={t('form.member')} options={options} />
}
