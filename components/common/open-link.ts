import { openBrowserAsync } from 'expo-web-browser'
import { Linking } from 'react-native'

import { i18n } from '@/i18n/i18n'
import { isWebUrl } from '@/lib/text/web-links'

import { showToast } from '../ui/toast'
import { callPhone } from './call-phone'

/** Opens an http or https `url` in the in-app browser. Any other scheme, or a failure, shows a toast. */
export function openLink(url: string): void {
  if (isWebUrl(url)) openBrowserAsync(url).catch(showLinkError)
  else showLinkError()
}

/** Opens a link that `parseFormattedText` has found: in the dialler, the mail app or the in-app browser. */
export function openTextLink(url: string): void {
  if (url.startsWith('tel:')) callPhone(url.replace('tel:', ''))
  else if (/^mailto:/i.test(url)) Linking.openURL(url).catch(showLinkError)
  else openLink(url)
}

function showLinkError(): void {
  showToast({ message: i18n.t('linkFailed') })
}
