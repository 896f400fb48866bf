import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState, NoResultsState } from '@/components/common/empty-state'
import { usePermission } from '@/features/accounts/hooks/use-accounts'

export function ContactsEmptyState({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation('contact-directory')
  const navigation = useNavigation()
  const action = usePermission('editContacts')
    ? { label: t('add'), onPress: () => navigation.navigate('ContactForm', {}) }
    : undefined

  if (searchText !== '') return <NoResultsState query={searchText} action={action} />
  return <EmptyState icon='people-outline' title={t('empty.title')} message={t('empty.message')} action={action} />
}
