import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CharacterCounter } from '@/components/ui/character-counter'
import { Text } from '@/components/ui/text'

const VISIBLE_FROM_FRACTION = 0.9

interface LengthNoticeProps {
  length: number
  maxLength: number
}

/** A counter for a draft that is near `maxLength`, and the reason that a longer one cannot be sent. */
export function LengthNotice({ length, maxLength }: LengthNoticeProps): ReactElement | null {
  const { t } = useTranslation('composer')
  if (length < maxLength * VISIBLE_FROM_FRACTION) return null

  return (
    <View className='flex-row items-center justify-end gap-3 px-4 pt-2'>
      {length > maxLength && (
        <Text variant='caption' color='dangerText' role='alert' className='flex-1'>
          {t('tooLong', { count: length - maxLength })}
        </Text>
      )}
      <CharacterCounter count={length} limit={maxLength} />
    </View>
  )
}
