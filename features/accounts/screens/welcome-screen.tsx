import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { HeaderGradient } from '@/components/common/header-gradient'
import { Logo } from '@/components/common/logo'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { BarToastSlot } from '@/components/ui/toast'
import { LIMITED_FONT_SCALE } from '@/constants/typography'
import { useContentMarginDp } from '@/context/pane-context'
import type { RootScreenProps } from '@/types/navigation'

import { WelcomeSteps } from '../components/welcome-steps'

/** On a shorter window the logo would push the steps under the buttons. */
const MIN_WINDOW_HEIGHT_FOR_LOGO_DP = 660

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const insets = useSafeAreaInsets()
  const { height, fontScale } = useWindowDimensions()
  const paddingHorizontal = useContentMarginDp()
  const hasLogo = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_LOGO_DP

  return (
    <View className='flex-1' style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingHorizontal }}>
      <HeaderGradient />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName='grow items-center justify-center px-6 pt-4'>
        {hasLogo && (
          <View className='items-center gap-2.5 pb-7'>
            <Logo size={80} />
            <Text variant='title' color='onHeader'>
              {t('common:appName')}
            </Text>
          </View>
        )}
        <Text
          variant='display'
          color='onHeader'
          role='heading'
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className='pb-8 text-center'
        >
          {t('welcome.headline')}
        </Text>
        <WelcomeSteps />
      </ScrollView>
      <BarToastSlot />
      <View className='gap-3 px-6 pb-4 pt-2'>
        <View className='flex-row items-center justify-center gap-1.5 pb-1'>
          <Icon name='lock-closed' size={14} color='onHeader' />
          <Text variant='label' color='onHeader' className='shrink'>
            {t('welcome.privacy')}
          </Text>
        </View>
        <Button
          variant='onHeader'
          size='large'
          icon='qr-code-outline'
          label={t('scanner.title')}
          onPress={() => navigation.navigate('Scanner')}
        />
        <Button
          variant='onHeaderOutline'
          size='large'
          label={t('welcome.enterManually')}
          onPress={() => navigation.navigate('ManualPairing')}
        />
      </View>
    </View>
  )
}
