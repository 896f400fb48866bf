import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import type { ColorToken } from '@/constants/colors'
import { useThemeColors } from '@/context/theme-context'
import { useFormatter } from '@/hooks/use-formatter'

import { CancelUploadDialog } from './cancel-upload-dialog'
import { CenteredLayer } from './centered-layer'

const SIZE_DP = 44
const CENTER_DP = SIZE_DP / 2
const RADIUS_DP = 17
const CIRCUMFERENCE_DP = 2 * Math.PI * RADIUS_DP

export interface ActiveTransfer {
  /** From 0 to 1. */
  progress: number
  onCancel: () => void
}

interface TransferProgressProps extends ActiveTransfer {
  direction: 'upload' | 'download'
  color?: ColorToken
}

/** A progress ring around a cancel button. */
export function TransferProgress({
  progress,
  onCancel,
  direction,
  color = 'actionText'
}: TransferProgressProps): ReactElement {
  const { t } = useTranslation('media')
  const { formatPercent } = useFormatter()
  const ring = {
    cx: CENTER_DP,
    cy: CENTER_DP,
    r: RADIUS_DP,
    fill: 'none',
    stroke: useThemeColors()[color],
    strokeWidth: 3
  }

  return (
    <Pressable
      aria-label={t(`transfer.cancel.${direction}`)}
      aria-valuetext={formatPercent(progress)}
      onPress={() => onCancel()}
      className='h-11 w-11 items-center justify-center'
    >
      <Svg width={SIZE_DP} height={SIZE_DP} style={StyleSheet.absoluteFill}>
        <Circle {...ring} opacity={0.3} />
        <Circle
          {...ring}
          strokeLinecap='round'
          strokeDasharray={[CIRCUMFERENCE_DP * progress, CIRCUMFERENCE_DP]}
          transform={`rotate(-90 ${CENTER_DP} ${CENTER_DP})`}
        />
      </Svg>
      <Icon name='close' size={20} color={color} />
    </Pressable>
  )
}

/** The progress of a queued attachment. It calls `onCancel` only after a confirmation. */
export function UploadProgress({ progress, onCancel, color }: Omit<TransferProgressProps, 'direction'>): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <TransferProgress progress={progress} direction='upload' color={color} onCancel={() => setIsDialogOpen(true)} />
      {isDialogOpen && <CancelUploadDialog onConfirm={onCancel} onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}

/** Covers an image while it is uploaded. */
export function UploadCover(upload: ActiveTransfer): ReactElement {
  return (
    <CenteredLayer>
      <View className='rounded-full bg-surface p-0.5'>
        <UploadProgress {...upload} />
      </View>
    </CenteredLayer>
  )
}
