import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { callPhone } from '@/components/common/call-phone'
import { IconButton } from '@/components/ui/icon-button'
import { usePaneWidthDp } from '@/context/pane-context'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { useCapability } from '@/hooks/use-capability'
import type { RootScreenProps } from '@/types/navigation'

/** In a narrower header, a third button would leave too little of the name. The menu also has Search. */
const MIN_WIDTH_WITH_SEARCH_DP = 350

/** The header's Call and Search buttons. */
export function ChatShortcuts({ contact: { phone } }: { contact: Contact }): ReactElement {
  const { t } = useTranslation(['chat-search', 'contacts'])
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>()
  const { fontScale } = useWindowDimensions()
  const widthDp = usePaneWidthDp()
  const hasSearchButton = useCapability('chat_search') && widthDp / fontScale >= MIN_WIDTH_WITH_SEARCH_DP

  return (
    <>
      {phone ? (
        <IconButton
          icon='call-outline'
          iconSize={22}
          color='onHeader'
          label={t('contacts:call')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {hasSearchButton && (
        <IconButton
          icon='search-outline'
          iconSize={22}
          color='onHeader'
          label={t('search.open')}
          onPress={() => navigation.setParams({ isSearching: true })}
        />
      )}
    </>
  )
}
