import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet } from '@/components/ui/action-sheet'

import { type MediaPickerOptions, useMediaPicker } from '../../hooks/use-media-picker'
import { MEDIA_ICONS, type MediaOrigin } from '../../utils/media-origins'

interface OriginSheetProps extends MediaPickerOptions {
  title: string
  origins: readonly MediaOrigin[]
  isOpen: boolean
  onClose: () => void
}

/** A menu of `origins`, together with the pickers that it opens. */
export function OriginSheet({ title, origins, isOpen, onClose, ...pickerOptions }: OriginSheetProps): ReactElement {
  const { t } = useTranslation('media')
  const { openPicker, pickerOverlays } = useMediaPicker(pickerOptions)
  const actions = origins.map((origin) => ({
    label: t(`picker.origin.${origin}`),
    icon: MEDIA_ICONS[origin],
    onPress: () => openPicker(origin)
  }))

  return (
    <>
      <ActionSheet title={title} isOpen={isOpen} onClose={onClose} actions={actions} />
      {pickerOverlays}
    </>
  )
}
