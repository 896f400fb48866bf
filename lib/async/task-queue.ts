import pLimit from 'p-limit'

/** Returns a function that runs `task`, never concurrently. Calls made during a run share the one run after it. */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = pLimit(1)
  let nextRun: Promise<void> | null = null
  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null
      return task()
    })
    return nextRun
  }
}
