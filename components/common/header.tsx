import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { mergeClassNames } from '@/lib/ui/class-names'

import { IconButton } from '../ui/icon-button'
import { Text } from '../ui/text'
import { HeaderGradient } from './header-gradient'

function BackButton(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <IconButton icon='chevron-back' color='onHeader' label={t('actions.back')} onPress={() => navigation.goBack()} />
  )
}

interface HeaderProps {
  title?: string
  hasBackButton?: boolean
  /** Shown at the start, such as a close button. */
  leading?: ReactNode
  /** Buttons at the end, in the `onHeader` colour. */
  actions?: ReactNode
  /** Shown in the title's position, such as a search field. */
  children?: ReactNode
}

/** The gradient bar at the top of a screen. It extends under the status bar. */
export function Header({ title, hasBackButton = false, leading, actions, children }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets()
  const start = hasBackButton ? <BackButton /> : leading

  return (
    <View style={{ paddingTop: insets.top }}>
      <HeaderGradient />
      <View
        className={mergeClassNames(
          'min-h-14 flex-row items-center',
          start ? 'ps-0.5' : 'ps-4',
          actions ? 'pe-1.5' : 'pe-4'
        )}
      >
        {start}
        <View className='flex-1 justify-center py-1'>
          {title !== undefined && (
            <Text variant='title' color='onHeader' role='heading' numberOfLines={1} largeTextLineCount={2}>
              {title}
            </Text>
          )}
          {children}
        </View>
        {actions ? <View className='flex-row items-center ps-1.5'>{actions}</View> : null}
      </View>
    </View>
  )
}
