import { openBrowserAsync } from 'expo-web-browser'

import { i18n } from '@/i18n/i18n'
import { isWebUrl } from '@/lib/text/web-links'

import { showToast } from '../ui/toast'

/** Opens an http or https `url` in the in-app browser. Any other scheme, or a failure, shows a toast. */
export function openLink(url: string): void {
  if (isWebUrl(url)) openBrowserAsync(url).catch(showLinkError)
  else showLinkError()
}

function showLinkError(): void {
  showToast({ message: i18n.t('linkFailed') })
}
