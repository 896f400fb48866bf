import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions } from 'react-native'

import { RoundAction } from '@/components/ui/round-action'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useMediaPicker } from '@/features/media/hooks/use-media-picker'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import { DEVICE_ORIGINS, MEDIA_ICONS } from '@/features/media/utils/media-origins'

const MAX_HEIGHT_FRACTION = 0.4

interface AttachmentPanelProps {
  chatId: string
  isOpen: boolean
  onSelect: (attachments: MediaSource[]) => void
  /** More `RoundAction`s, shown after the attachment actions. */
  children?: ReactNode
}

/** Keep it mounted while closed, for the pickers that it opens. */
export function AttachmentPanel({ chatId, isOpen, onSelect, children }: AttachmentPanelProps): ReactElement {
  const { t } = useTranslation('media')
  const { height } = useWindowDimensions()
  const canUseLibrary = usePermission('useMediaLibrary')
  const { openPicker, pickerOverlays } = useMediaPicker({
    isMultiple: true,
    destination: { type: 'draft', chatId },
    onSelect
  })
  const origins = canUseLibrary ? ([...DEVICE_ORIGINS, 'library'] as const) : DEVICE_ORIGINS

  return (
    <>
      {isOpen && (
        <ScrollView
          alwaysBounceVertical={false}
          className='border-t border-separator'
          style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
          contentContainerClassName='flex-row flex-wrap px-3 py-2'
        >
          {origins.map((origin) => (
            <RoundAction
              key={origin}
              icon={MEDIA_ICONS[origin]}
              label={t(`panel.${origin}`)}
              onPress={() => openPicker(origin)}
            />
          ))}
          {children}
        </ScrollView>
      )}
      {pickerOverlays}
    </>
  )
}
