import { createEmitter } from './async/emitter'

/** The invalid items of one list. */
export interface DroppedRecords {
  /** The path of the first invalid field within its item. */
  field: string
  droppedCount: number
  keptCount: number
}

const drops = createEmitter<DroppedRecords>()

export const reportDroppedRecords = drops.emit

/** Runs the synchronous `parse` and also returns what its lenient lists dropped. zod has no channel for warnings. */
export function collectDroppedRecords<Result>(parse: () => Result): { result: Result; drops: DroppedRecords[] } {
  const collectedDrops: DroppedRecords[] = []
  const unsubscribe = drops.subscribe((drop) => collectedDrops.push(drop))
  try {
    return { result: parse(), drops: collectedDrops }
  } finally {
    unsubscribe()
  }
}
