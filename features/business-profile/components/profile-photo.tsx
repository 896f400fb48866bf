import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { MediaImage } from '@/features/media/components/media-image'
import { MediaSourceSheet } from '@/features/media/components/media-source-sheet'
import type { MediaSource } from '@/features/media/schemas/media.schema'

interface ProfilePhotoProps {
  photo: MediaSource | null
  isDisabled: boolean
  onChange: (photo: MediaSource) => void
}

export function ProfilePhoto({ photo, isDisabled, onChange }: ProfilePhotoProps): ReactElement {
  const { t } = useTranslation('business-profile')
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <Pressable
        aria-label={t(photo ? 'changePhoto' : 'addPhoto')}
        disabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      >
        {photo ? (
          <MediaImage source={photo} className='h-24 w-24 rounded-full' />
        ) : (
          <IconCircle icon='storefront-outline' size={96} iconSize={40} />
        )}
        <View className='absolute -bottom-1 -end-1 rounded-full bg-surface p-[3px]'>
          <IconCircle icon='camera' tone='actionFill' size={30} iconSize={16} />
        </View>
      </Pressable>
      <MediaSourceSheet type='image' isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} onSelect={onChange} />
    </>
  )
}
