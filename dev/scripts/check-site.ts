import { parseArgs } from 'node:util'

import { type CheckResult, checkSite } from '../contract/check-site'

const USAGE = 'Usage: npm run check:site -- <siteUrl> <pairingCode> [--chat <id>]'
const USAGE_EXIT_CODE = 2

function printResult({ status, title, detail }: CheckResult): void {
  process.stdout.write(`${status.toUpperCase()}  ${title}${detail ? ` | ${detail}` : ''}\n`)
}

function normalizeSiteUrl(text: string): string {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new Error(`Expected siteUrl to start with https:// or http://, received ${text}`)
  }
  const { origin, pathname } = new URL(text)
  return origin + pathname.replace(/\/+$/, '')
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { chat: { type: 'string' } } })
  const [siteUrl, pairingCode, ...otherArguments] = positionals
  if (!siteUrl || !pairingCode || otherArguments.length > 0) {
    throw new Error(`Expected 2 arguments, received ${positionals.length}`)
  }

  const results = await checkSite({
    siteUrl: normalizeSiteUrl(siteUrl),
    pairingCode,
    chatId: values.chat,
    onResult: printResult
  })
  const failureCount = results.filter(({ status }) => status === 'fail').length
  process.stdout.write(`\n${failureCount} of ${results.length} checks failed.\n`)
  process.exitCode = failureCount === 0 ? 0 : 1
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n${USAGE}\n`)
  process.exitCode = USAGE_EXIT_CODE
})
