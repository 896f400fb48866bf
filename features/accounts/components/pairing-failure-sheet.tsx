import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { IconCircle } from '@/components/ui/icon-circle'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'

import type { PairingFailure } from '../hooks/use-pairing'

interface PairingFailureSheetProps {
  failure: PairingFailure
  closeLabel: string
  onClose: () => void
}

export function PairingFailureSheet({ failure, closeLabel, onClose }: PairingFailureSheetProps): ReactElement {
  const { t } = useTranslation('accounts')

  return (
    <Sheet isOpen onClose={onClose}>
      <View className='items-center gap-2 px-6 pt-4'>
        <IconCircle icon='alert-circle-outline' tone='danger' size={64} iconSize={32} />
        <Text variant='title' role='heading' className='mt-2 text-center'>
          {t(`pairingErrors.${failure.reason}.title`)}
        </Text>
        <Text variant='preview' color='textMuted' className='text-center'>
          {t(`pairingErrors.${failure.reason}.message`, { host: failure.host, field: failure.field })}
        </Text>
        <Button label={closeLabel} onPress={onClose} className='mt-4 self-stretch' />
      </View>
    </Sheet>
  )
}
