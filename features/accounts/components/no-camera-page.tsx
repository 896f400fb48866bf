import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'

import { PairingForm } from './pairing-form'

const ACTION_KEYS = { denied: 'common:actions.openSettings', unavailable: 'common:actions.retry' } as const

interface NoCameraPageProps {
  cause: keyof typeof ACTION_KEYS
  onActionPress: () => void
}

/** Replaces the scanner when the camera cannot be used: the cause, its remedy and the form for typing the code. */
export function NoCameraPage({ cause, onActionPress }: NoCameraPageProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])

  return (
    <Screen header={<Header hasBackButton title={t('scanner.title')} />}>
      <PairingForm
        introduction={
          <Notice icon='camera-outline' title={t(`scanner.${cause}.title`)} message={t(`scanner.${cause}.message`)}>
            <Button size='small' label={t(ACTION_KEYS[cause])} onPress={onActionPress} className='mt-2' />
          </Notice>
        }
      />
    </Screen>
  )
}
