import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { openLink } from '@/components/common/open-link'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { useAppConfig } from '@/context/config-context'

const SECTIONS = [
  { name: 'site', icon: 'server-outline', tone: 'action' },
  { name: 'collection', icon: 'eye-off-outline', tone: 'action' },
  { name: 'phone', icon: 'phone-portrait-outline', tone: 'action' },
  { name: 'notifications', icon: 'notifications-outline', tone: 'action' },
  { name: 'ai', icon: 'sparkles', tone: 'ai' },
  { name: 'google', icon: 'logo-android', tone: 'action' }
] as const

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings')
  const { privacyPolicyUrl } = useAppConfig()

  return (
    <Screen background='surfaceGrouped' header={<Header hasBackButton title={t('privacy.title')} />}>
      <ScreenScrollView className='pb-6'>
        <ListGroup>
          {SECTIONS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              icon={icon}
              iconTone={tone}
              title={t(`privacy.${name}.title`)}
              subtitle={t(`privacy.${name}.message`)}
              className='items-start py-4'
            />
          ))}
          {privacyPolicyUrl !== undefined && (
            <ListRow
              icon='document-text-outline'
              title={t('privacy.policy')}
              hasChevron
              onPress={() => openLink(privacyPolicyUrl)}
            />
          )}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  )
}
