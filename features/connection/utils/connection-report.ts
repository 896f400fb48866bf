import Constants from 'expo-constants'
import { Platform } from 'react-native'

import type { Account } from '@/features/accounts/schemas/account.schema'
import { getProblemCause } from '@/lib/diagnostics/problem'
import type { LogEntry } from '@/lib/diagnostics/problem-log'
import type { RequestOutcome } from '@/lib/network/site-client'
import { API_HEADER } from '@/lib/network/site-response'

import { countReplies, type Connection } from './connection'

function formatCheck({ error, durationMs }: RequestOutcome): string {
  return `${error ? getProblemCause(error) : 'ok'} after ${durationMs} ms`
}

function formatEntry({ firstAt, lastAt, count, cause, description }: LogEntry): string {
  const repetitions = count > 1 ? ` (${count} times since ${firstAt})` : ''
  return `${lastAt} ${cause}${repetitions}: ${description}`
}

/** Returns the text of "Share report". It is for a hosting provider or a developer, so it is always in English. */
export function createConnectionReport(account: Account, { client, sync, outbox }: Connection): string {
  const { hasApiHeader, capabilities, maxUploadBytes } = client.siteProfile.getState()
  const { lastCheck } = client.siteState.getState()
  const { isLive, lastSyncedAt } = sync.state.getState()
  const { queuedCount, failedCount } = countReplies(outbox)
  const entries = client.problemLog.entries.getState()

  return [
    `Shopbell connection report, ${new Date().toISOString()}`,
    `App: ${Constants.expoConfig?.version} on ${Platform.OS} ${Platform.Version}`,
    `Site: ${account.siteUrl}`,
    `Role: ${account.role}`,
    `${API_HEADER} header: ${hasApiHeader ? 'present' : 'absent'}`,
    `Capabilities: ${capabilities.join(', ') || 'none'}`,
    `maxUploadBytes: ${maxUploadBytes ?? 'not declared'}`,
    `GET /me: ${lastCheck ? formatCheck(lastCheck) : 'not requested'}`,
    `Socket: ${isLive ? 'connected' : 'disconnected'}`,
    `Last sync: ${lastSyncedAt ?? 'none'}`,
    `Clock offset: ${client.siteClock.offsetMs.getState()} ms`,
    `Outbox: ${queuedCount} queued, ${failedCount} failed`,
    '',
    `Problems, newest first: ${entries.length}`,
    ...entries.map(formatEntry)
  ].join('\n')
}
