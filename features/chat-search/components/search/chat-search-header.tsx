import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { IconButton } from '@/components/ui/icon-button'
import { SearchField } from '@/components/ui/search-field'

import { useChatSearch } from './chat-search-provider'

export function ChatSearchHeader(): ReactElement {
  const { t } = useTranslation('chat-search')
  const { input, closeSearch } = useChatSearch()

  return (
    <Header
      leading={<IconButton icon='chevron-back' color='onHeader' label={t('search.close')} onPress={closeSearch} />}
    >
      <SearchField
        autoFocus
        variant='header'
        placeholder={t('search.open')}
        value={input.text}
        onChangeText={input.changeText}
        onSubmitEditing={() => input.submitText(input.text)}
      />
    </Header>
  )
}
