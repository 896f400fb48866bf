import pLimit from 'p-limit'

export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs tasks one at a time, in call order. A rejection reaches only that task's caller. */
export function createTaskQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = previousTask.then(task)
    previousTask = Promise.allSettled([result])
    return result
  }
}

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
