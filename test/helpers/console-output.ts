import { format } from 'node:util'

const CONSOLE_METHODS = ['log', 'info', 'debug', 'warn', 'error'] as const
/** Legend List's advice on `estimatedItemSize`. The rows of a test are shorter than real ones. */
const ROW_ESTIMATE_PATTERN = /No unused container available/

const unexpectedLines: string[] = []
let allowedPatterns: RegExp[] = [ROW_ESTIMATE_PATTERN]

/** Lets the current test print console output that matches `pattern`. */
export function allowConsoleOutput(pattern: RegExp) {
  allowedPatterns.push(pattern)
}

export function captureConsoleOutput() {
  for (const method of CONSOLE_METHODS) {
    console[method] = (...values: unknown[]) => {
      const line = format(...values)
      if (!allowedPatterns.some((pattern) => pattern.test(line))) unexpectedLines.push(`console.${method}: ${line}`)
    }
  }
}

export function assertNoConsoleOutput() {
  allowedPatterns = [ROW_ESTIMATE_PATTERN]
  const lines = unexpectedLines.splice(0)
  if (lines.length > 0) throw new Error(`Unexpected console output:\n${lines.join('\n')}`)
}
