/** Returns a function whose calls within `delayMs` of the first run `task` once. `signal` cancels the timer. */
export function createThrottledTask(task: () => void, delayMs: number, signal: AbortSignal): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  signal.addEventListener('abort', () => clearTimeout(timer))

  return () => {
    if (timer !== undefined || signal.aborted) return
    timer = setTimeout(() => {
      timer = undefined
      task()
    }, delayMs)
  }
}
