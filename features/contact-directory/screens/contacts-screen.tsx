import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { IconButton } from '@/components/ui/icon-button'
import { SearchField } from '@/components/ui/search-field'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useDebouncedInput } from '@/hooks/use-debounced-input'

import { PagedContactList } from '../components/paged-contact-list'

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation('contact-directory')
  const navigation = useNavigation()
  const canEditContacts = usePermission('editContacts')
  const { text, debouncedText, changeText, submitText } = useDebouncedInput()

  const addButton = canEditContacts && (
    <IconButton
      icon='person-add-outline'
      color='onHeader'
      label={t('add')}
      onPress={() => navigation.navigate('ContactForm', {})}
    />
  )
  const header = (
    <Header actions={addButton}>
      <SearchField
        variant='header'
        placeholder={t('search')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
      />
    </Header>
  )

  return (
    <Screen header={header}>
      <PagedContactList inputText={text.trim()} searchText={debouncedText} />
    </Screen>
  )
}
