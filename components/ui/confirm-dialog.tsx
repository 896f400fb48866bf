import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { MENU_DURATION_MS } from '@/constants/motion'

import { Button } from './button'
import { Overlay, OVERLAY_STYLES, Scrim } from './overlay'
import { Text } from './text'

interface ConfirmDialogProps {
  isOpen: boolean
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** The confirmed action is running and cannot be cancelled. The scrim and the back button still close the dialog. */
  isLoading?: boolean
  /** Only the buttons answer the dialog; the scrim and Android's back button do nothing. */
  isChoiceRequired?: boolean
  /** The dialog does not close by itself: both handlers set `isOpen`. */
  onConfirm: () => void
  onCancel: () => void
  /** Shown between the message and the buttons. */
  children?: ReactNode
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isChoiceRequired = false,
  onConfirm,
  onCancel,
  children
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation()
  if (!isOpen) return null

  function dismissDialog(): void {
    if (!isChoiceRequired) onCancel()
  }

  return (
    <Overlay onClose={dismissDialog}>
      <Scrim onPress={dismissDialog} />
      <View className='items-center justify-center px-6' style={OVERLAY_STYLES.container}>
        <Animated.View
          entering={FadeIn.duration(MENU_DURATION_MS)}
          style={{ width: '100%', maxWidth: 340, maxHeight: '80%' }}
        >
          <View role='alertdialog' className='shrink gap-6 rounded-3xl border border-separator bg-surface-elevated p-6'>
            <ScrollView alwaysBounceVertical={false} contentContainerClassName='gap-2'>
              <Text variant='title' role='heading' className='text-center'>
                {title}
              </Text>
              {message !== undefined && (
                <Text variant='preview' color='textMuted' className='text-center'>
                  {message}
                </Text>
              )}
              {children}
            </ScrollView>
            <View className='flex-row flex-wrap-reverse gap-3'>
              <Button
                variant='secondary'
                label={cancelLabel ?? t('actions.cancel')}
                isDisabled={isLoading}
                onPress={onCancel}
                className='min-w-[45%] grow px-4'
              />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isLoading={isLoading}
                onPress={onConfirm}
                className='min-w-[45%] grow px-4'
              />
            </View>
          </View>
        </Animated.View>
      </View>
    </Overlay>
  )
}
