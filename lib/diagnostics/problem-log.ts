import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { SiteClient } from '../network/site-client'
import { timestampSchema } from '../schemas'
import type { AccountStorage } from '../storage/account-storage'
import { describeDroppedRecords, describeRequestError, problemSchema, type Problem } from './problem'

export const MAX_LOG_ENTRY_COUNT = 50
const RECORD_ID = 'log'

const logEntrySchema = problemSchema.extend({ firstAt: timestampSchema, lastAt: timestampSchema, count: z.number() })
export type LogEntry = z.infer<typeof logEntrySchema>

/** One account's recent errors and dropped records. */
export interface ProblemLog {
  /** Newest first. A repeated problem is counted in its one entry, so an outage cannot displace the others. */
  entries: StoreApi<LogEntry[]>
  /** Whether chats or messages have been dropped since the app started, and whether the user has seen why. */
  contentLoss: StoreApi<'none' | 'unseen' | 'seen'>
  restore(): Promise<void>
  addProblem(problem: Problem): void
}

export function createProblemLog(siteClient: SiteClient, storage: AccountStorage): ProblemLog {
  const records = storage.openCache('problems', z.array(logEntrySchema))
  const entries = createStore<LogEntry[]>(() => [])
  const contentLoss: ProblemLog['contentLoss'] = createStore(() => 'none')

  function addProblem(problem: Problem): void {
    const now = new Date().toISOString()
    const previous = entries
      .getState()
      .find(({ cause, description }) => cause === problem.cause && description === problem.description)
    const entry = { ...problem, firstAt: previous?.firstAt ?? now, lastAt: now, count: (previous?.count ?? 0) + 1 }
    const otherEntries = entries.getState().filter((otherEntry) => otherEntry !== previous)
    entries.setState([entry, ...otherEntries].slice(0, MAX_LOG_ENTRY_COUNT), true)
    records.write(RECORD_ID, entries.getState())
  }

  siteClient.onRequestSettled((outcome) => {
    if (outcome.error) addProblem(describeRequestError(outcome, outcome.error))
  })
  siteClient.onRecordsDropped((drop) => {
    addProblem(describeDroppedRecords(drop))
    if (drop.path.startsWith('/chats') && contentLoss.getState() === 'none') contentLoss.setState('unseen')
  })

  return {
    entries,
    contentLoss,
    addProblem,
    restore: async () => entries.setState((await records.read(RECORD_ID)) ?? [], true)
  }
}
