import { setStringAsync } from 'expo-clipboard'

import { i18n } from '@/i18n/i18n'

import { showToast } from '../ui/toast'

/** Writes `text` to the clipboard and reports the result in a toast. Resolves to whether it was written. */
export async function copyText(text: string): Promise<boolean> {
  const isCopied = await setStringAsync(text).catch(() => false)
  showToast({ message: isCopied ? i18n.t('copied') : i18n.t('copyFailed') })
  return isCopied
}
