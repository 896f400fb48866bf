import { useEffect, useEffectEvent, useState } from 'react'

import { useAdapters } from '@/context/adapters-context'
import { reportError } from '@/lib/error-reporter'

import { isLinkUsed, recordUsedLink } from '../store/used-links'
import { isPairingLink } from '../utils/pairing-input'

interface PairingLink {
  /** The pairing link to show, or null. */
  url: string | null
  /** Keeps `url` from being shown again when the system repeats it. */
  markLinkUsed: () => void
  closeLink: () => void
}

export function usePairingLink(): PairingLink {
  const { appLinks, keyValueStorage } = useAdapters()
  const [url, setUrl] = useState<string | null>(null)

  function markLinkUsed(): void {
    if (url !== null) recordUsedLink(keyValueStorage, url).catch(reportError)
  }

  function replaceLink(nextUrl: string | null): void {
    if (nextUrl !== url) markLinkUsed()
    setUrl(nextUrl)
  }

  const receiveLink = useEffectEvent((openedUrl: string) => {
    if (isPairingLink(openedUrl)) replaceLink(openedUrl)
  })

  useEffect(() => {
    async function showLatestLink(): Promise<void> {
      const latestUrl = appLinks.getLatestUrl()
      if (latestUrl === null || !isPairingLink(latestUrl) || (await isLinkUsed(keyValueStorage, latestUrl))) return
      setUrl((currentUrl) => currentUrl ?? latestUrl)
    }

    showLatestLink().catch(reportError)
    return appLinks.subscribe((openedUrl) => receiveLink(openedUrl))
  }, [appLinks, keyValueStorage])

  return { url, markLinkUsed, closeLink: () => replaceLink(null) }
}
