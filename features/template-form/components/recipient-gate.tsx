import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import type { Template } from '@/features/templates/schemas/template.schema'
import { getTemplateRestriction } from '@/features/templates/utils/template-restriction'

interface RecipientGateProps {
  template: Template
  recipient: Contact
  children: ReactElement
}

/** Shows the reason instead of `children` if `recipient` cannot receive `template`. */
export function RecipientGate({ template, recipient, children }: RecipientGateProps): ReactElement {
  const { t } = useTranslation(['templates', 'common'])
  const navigation = useNavigation()
  const restriction = getTemplateRestriction(template, recipient)
  if (restriction === null) return children

  return (
    <EmptyState
      icon='ban-outline'
      tone='expired'
      title={t('restrictions.title')}
      message={t(`restrictions.${restriction}`)}
      action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
    />
  )
}
