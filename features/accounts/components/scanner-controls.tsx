import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon, type IconName } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Pressable, type PressableProps } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/ui/class-names'

interface ScannerButtonProps extends PressableProps {
  icon: IconName
  label: string
  isActive?: boolean
}

function ScannerButton({ icon, label, isActive = false, ...props }: ScannerButtonProps): ReactElement {
  return (
    <Pressable aria-label={label} className='w-28 items-center gap-2' {...props}>
      <View
        className={mergeClassNames(
          'h-14 w-14 items-center justify-center rounded-full',
          isActive ? 'bg-on-fill' : 'bg-on-fill/20'
        )}
      >
        <Icon name={icon} size={24} color={isActive ? 'scrim' : 'onFill'} />
      </View>
      <Text variant='label' color='onFill' className='text-center'>
        {label}
      </Text>
    </Pressable>
  )
}

interface ScannerControlsProps {
  /** The site that a scanned code is being sent to, or null while scanning. */
  connectingHost: string | null
  isTorchOn: boolean
  onToggleTorch: () => void
  onEnterCode: () => void
  onClose: () => void
}

export function ScannerControls({
  connectingHost,
  isTorchOn,
  onToggleTorch,
  onEnterCode,
  onClose
}: ScannerControlsProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const insets = useSafeAreaInsets()

  return (
    <View className='flex-1' style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className='min-h-14 flex-row items-center pe-[50px] ps-1.5'>
        <IconButton icon='close' iconSize={28} color='onFill' label={t('common:actions.close')} onPress={onClose} />
        <Text variant='title' color='onFill' role='heading' className='flex-1 text-center'>
          {t('scanner.title')}
        </Text>
      </View>
      <View className='mt-auto min-h-[28%] items-center justify-evenly gap-2 px-4'>
        <View
          aria-live='polite'
          className='min-h-10 flex-row items-center gap-2 rounded-3xl border border-on-fill/20 bg-scrim/40 px-4 py-2'
        >
          {connectingHost !== null && <Spinner color='onFill' />}
          <Text variant='preview' color='onFill' className='shrink text-center'>
            {connectingHost === null ? t('scanner.hint') : t('scanner.connecting', { host: connectingHost })}
          </Text>
        </View>
        <View className='flex-row gap-2'>
          <ScannerButton
            accessibilityRole='switch'
            aria-checked={isTorchOn}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t('scanner.torch')}
            isActive={isTorchOn}
            onPress={onToggleTorch}
          />
          <ScannerButton icon='keypad-outline' label={t('scanner.enterCode')} onPress={onEnterCode} />
        </View>
      </View>
    </View>
  )
}
