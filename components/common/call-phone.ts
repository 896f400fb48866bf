import { parseIncompletePhoneNumber } from 'libphonenumber-js/min'
import { Linking } from 'react-native'

import { i18n } from '@/i18n/i18n'

import { showToast } from '../ui/toast'

/** Opens the dialler. Only digits and "+" are passed on, so `phone` cannot hold a service code such as `*21*`. */
export function callPhone(phone: string): void {
  Linking.openURL(`tel:${parseIncompletePhoneNumber(phone)}`).catch(() =>
    showToast({ message: i18n.t('contacts:callFailed') })
  )
}
