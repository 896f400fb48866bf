import { Linking } from 'react-native'

import { showToast } from '@/components/ui/toast'
import { i18n } from '@/i18n/i18n'
import { reportError } from '@/lib/error-reporter'

export function openAppSettings(): void {
  Linking.openSettings().catch(reportError)
}

export function showPermissionToast(message: string): void {
  showToast({ message, action: { label: i18n.t('actions.openSettings'), onPress: openAppSettings } })
}
