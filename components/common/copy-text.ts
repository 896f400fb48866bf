import { setStringAsync } from 'expo-clipboard'

import { i18n } from '@/i18n/i18n'

import { showToast } from '../ui/toast'

/** Writes `text` to the clipboard and reports the result in a toast. */
export function copyText(text: string): void {
  setStringAsync(text).then(
    () => showToast({ message: i18n.t('copied') }),
    () => showToast({ message: i18n.t('messages:copyFailed') })
  )
}
