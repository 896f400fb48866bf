import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { Text } from '@/components/ui/text'

import { PairingForm } from '../components/pairing-form'

export function ManualPairingScreen(): ReactElement {
  const { t } = useTranslation('accounts')

  return (
    <Screen header={<Header hasBackButton title={t('scanner.enterCode')} />}>
      <PairingForm
        introduction={
          <Text variant='preview' color='textMuted'>
            {t('manual.introduction')}
          </Text>
        }
      />
    </Screen>
  )
}
