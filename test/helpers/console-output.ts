import { format } from 'node:util'

const CONSOLE_METHODS = ['log', 'info', 'debug', 'warn', 'error'] as const

const unexpectedLines: string[] = []
let allowedPatterns: RegExp[] = []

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
  allowedPatterns = []
  const lines = unexpectedLines.splice(0)
  if (lines.length > 0) throw new Error(`Unexpected console output:\n${lines.join('\n')}`)
}
