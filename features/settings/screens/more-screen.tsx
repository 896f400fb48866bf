import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useStore } from 'zustand'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow, type ListRowProps } from '@/components/ui/list-row'
import { Tag } from '@/components/ui/tag'
import { useAccountClient } from '@/context/account-client-context'
import { useAccounts, useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { useOverdueReminderCount } from '@/features/reminders/hooks/use-reminders'
import { useFormatter } from '@/hooks/use-formatter'

import { IdentityBlock } from '../components/identity-block'
import { getMenuGroups, type MenuItem } from '../utils/more-menu'

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'accounts'])
  const { formatNumber } = useFormatter()
  const navigation = useNavigation()
  const { role } = useActiveAccount()
  const { capabilities } = useStore(useAccountClient().siteProfile)
  const accounts = useAccounts()
  const overdueCount = useOverdueReminderCount()
  const hasRevokedAccount = accounts.some(({ status }) => status === 'revoked')

  const detailsByRoute: Partial<Record<MenuItem['route'], Pick<ListRowProps, 'value' | 'trailing'>>> = {
    Reminders: {
      trailing: overdueCount > 0 && <Tag tone='danger' label={t('overdueCount', { count: overdueCount })} />
    },
    Accounts: hasRevokedAccount
      ? { trailing: <Tag tone='danger' label={t('accounts:reconnect.tag')} /> }
      : { value: formatNumber(accounts.length) }
  }

  return (
    <Screen background='surfaceGrouped' header={<Header title={t('common:tabs.more')} />}>
      <ScrollView contentContainerClassName='gap-2 pb-6'>
        <IdentityBlock />
        {getMenuGroups(role, capabilities).map((items, groupIndex) => (
          <ListGroup key={groupIndex}>
            {items.map(({ route, icon }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(`menu.${route}`)}
                hasChevron
                onPress={() => navigation.navigate(route)}
                {...detailsByRoute[route]}
              />
            ))}
          </ListGroup>
        ))}
      </ScrollView>
    </Screen>
  )
}
