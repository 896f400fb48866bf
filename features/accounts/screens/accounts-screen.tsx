import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { ListGroup } from '@/components/ui/list-group'

import { AccountList } from '../components/account-list'

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation('accounts')

  return (
    <Screen background='surfaceGrouped' header={<Header hasBackButton title={t('list.title')} />}>
      <ScreenScrollView>
        <ListGroup footer={t('list.footer')}>
          <AccountList />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  )
}
