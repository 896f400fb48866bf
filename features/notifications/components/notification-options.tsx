import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { PUSH_SCOPES } from '@/adapters/push.schema'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Switch } from '@/components/ui/switch'
import { reportError } from '@/lib/error-reporter'
import { hasPermission, type Role } from '@/lib/permissions'

import type { NotificationSettings } from '../schemas/notification-settings.schema'
import type { SettingsStore } from '../store/settings-store'
import { QuietHoursFields } from './quiet-hours-fields'

/** One account's options; nothing while its notifications are off. */
export function NotificationOptions({ settings, role }: { settings: SettingsStore; role: Role }): ReactElement | null {
  const { t } = useTranslation('notifications')
  const { isEnabled, scope, isTextHidden, quietHours } = useStore(settings.state)
  if (!isEnabled) return null

  // For a role that sees only its own and unassigned chats, `all` means the same as `mine_and_unassigned`.
  const scopes = PUSH_SCOPES.filter((option) => option !== 'all' || hasPermission(role, 'viewAllChats'))
  const selectedScope = scopes.includes(scope) ? scope : 'mine_and_unassigned'

  function updateSettings(patch: Partial<NotificationSettings>): void {
    settings.updateSettings(patch).catch(reportError)
  }

  return (
    <>
      <ListGroup title={t('scope.title')} separatorClassName='ms-4'>
        {scopes.map((option) => (
          <ListRow
            key={option}
            title={t(`scope.${option}`)}
            isSelected={option === selectedScope}
            onPress={() => updateSettings({ scope: option })}
          />
        ))}
      </ListGroup>
      <ListGroup className='mt-2'>
        <ListRow
          title={t('hideText.title')}
          subtitle={t('hideText.subtitle')}
          icon='eye-off-outline'
          control={
            <Switch
              label={t('hideText.title')}
              value={isTextHidden}
              onValueChange={(value) => updateSettings({ isTextHidden: value })}
            />
          }
        />
        <ListRow
          title={t('quietHours.title')}
          subtitle={t('quietHours.subtitle')}
          icon='moon-outline'
          control={
            <Switch
              label={t('quietHours.title')}
              value={quietHours.isEnabled}
              onValueChange={(value) => updateSettings({ quietHours: { ...quietHours, isEnabled: value } })}
            />
          }
        />
        {quietHours.isEnabled && (
          <QuietHoursFields quietHours={quietHours} onChange={(value) => updateSettings({ quietHours: value })} />
        )}
      </ListGroup>
    </>
  )
}
