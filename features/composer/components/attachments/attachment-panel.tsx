import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions } from 'react-native'

import { RoundAction, type RoundActionProps } from '@/components/ui/round-action'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useMediaPicker } from '@/features/media/hooks/use-media-picker'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import { DEVICE_ORIGINS, MEDIA_ICONS } from '@/features/media/utils/media-origins'

const MAX_HEIGHT_FRACTION = 0.4

interface AttachmentPanelProps {
  chatId: string
  isOpen: boolean
  onSelect: (attachments: MediaSource[]) => void
  /** Shown after the attachment actions. */
  otherActions: RoundActionProps[]
}

/** Keep it mounted while closed, for the pickers that it opens. */
export function AttachmentPanel({ chatId, isOpen, onSelect, otherActions }: AttachmentPanelProps): ReactElement {
  const { t } = useTranslation('media')
  const { height } = useWindowDimensions()
  const canUseLibrary = usePermission('useMediaLibrary')
  const { openPicker, pickerOverlays } = useMediaPicker({
    isMultiple: true,
    destination: { type: 'draft', chatId },
    onSelect
  })
  const origins = canUseLibrary ? ([...DEVICE_ORIGINS, 'library'] as const) : DEVICE_ORIGINS
  const pickerActions = origins.map((origin) => ({
    icon: MEDIA_ICONS[origin],
    label: t(`panel.${origin}`),
    onPress: () => openPicker(origin)
  }))
  const actions = [...pickerActions, ...otherActions]
  // The role and the site give 6 to 9 actions. Three columns hold 6 or 9 in full rows, and four hold 7 or 8 best.
  const columnClassName = actions.length % 3 === 0 ? 'w-1/3' : 'w-1/4'

  return (
    <>
      {isOpen && (
        <ScrollView
          alwaysBounceVertical={false}
          className='border-t border-separator'
          style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
          contentContainerClassName='flex-row flex-wrap px-3 py-2'
        >
          {actions.map((action) => (
            <RoundAction key={action.label} {...action} className={columnClassName} />
          ))}
        </ScrollView>
      )}
      {pickerOverlays}
    </>
  )
}
