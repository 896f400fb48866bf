import * as z from 'zod'

import type { KeyValueStorage } from '@/adapters/key-value-storage'
import { openDeviceSettings } from '@/lib/storage/device-settings'
import { hashText } from '@/lib/text/hash-text'

const RECORD_ID = 'used-links'
/** Android restores a task with its first link, which may not be the latest. */
const MAX_LINK_COUNT = 10

/** Hashes are stored in place of links, because a declined link still holds a valid code. */
const linkHashesSchema = z.array(z.int())

async function readLinkHashes(storage: KeyValueStorage): Promise<number[]> {
  return (await openDeviceSettings(storage, linkHashesSchema).read(RECORD_ID)) ?? []
}

export async function isLinkUsed(storage: KeyValueStorage, url: string): Promise<boolean> {
  return (await readLinkHashes(storage)).includes(hashText(url))
}

export async function recordUsedLink(storage: KeyValueStorage, url: string): Promise<void> {
  const linkHashes = new Set([...(await readLinkHashes(storage)), hashText(url)])
  await openDeviceSettings(storage, linkHashesSchema).write(RECORD_ID, [...linkHashes].slice(-MAX_LINK_COUNT))
}
