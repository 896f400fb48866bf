import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { AiStatusRow } from '@/features/ai/components/ai-status-row'
import { ConnectionSection } from '@/features/connection/components/connection-section'
import { NotificationSection } from '@/features/notifications/components/notification-section'
import type { RootScreenProps } from '@/types/navigation'

import { LanguageRow } from '../components/language-row'
import { StorageRow } from '../components/storage-row'
import { ThemePicker } from '../components/theme-picker'

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings')

  return (
    <Screen background='surfaceGrouped' header={<Header hasBackButton title={t('menu.Settings')} />}>
      <ScreenScrollView>
        <NotificationSection />
        <ConnectionSection />
        <ListGroup title={t('appearance')} separatorClassName='ms-4'>
          <ThemePicker />
          <LanguageRow />
        </ListGroup>
        <ListGroup title={t('thisPhone')}>
          <AiStatusRow />
          <StorageRow />
          <ListRow
            icon='shield-checkmark-outline'
            title={t('privacy.title')}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListGroup>
        <Text variant='caption' color='textMuted' className='p-5 text-center'>
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  )
}
