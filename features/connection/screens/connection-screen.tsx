import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { useAdapters } from '@/context/adapters-context'
import { useAccounts } from '@/features/accounts/hooks/use-accounts'
import { reportError } from '@/lib/error-reporter'
import type { RootScreenProps } from '@/types/navigation'

import { LastProblem } from '../components/last-problem'
import { MessageRows } from '../components/message-rows'
import { SiteSummary } from '../components/site-summary'
import { useConnection } from '../hooks/use-connection'
import { createConnectionReport } from '../utils/connection-report'

export function ConnectionScreen({ route }: RootScreenProps<'Connection'>): ReactElement {
  const { t } = useTranslation('connection')
  const { fileExporter } = useAdapters().media
  const { accountId } = route.params
  const account = useAccounts().find(({ id }) => id === accountId)
  const connection = useConnection(accountId)

  return (
    <Screen background='surfaceGrouped' hasBanner={false} header={<Header hasBackButton title={t('title')} />}>
      {account && connection && (
        <ScreenScrollView className='pb-4'>
          <SiteSummary connection={connection} />
          <MessageRows connection={connection} />
          <LastProblem problemLog={connection.client.problemLog} />
          <ListGroup footer={t('report.footer')} className='mt-3'>
            <ListRow
              icon='share-outline'
              title={t('report.share')}
              titleColor='actionText'
              onPress={() =>
                void fileExporter.shareText(createConnectionReport(account, connection)).catch(reportError)
              }
            />
          </ListGroup>
        </ScreenScrollView>
      )}
    </Screen>
  )
}
