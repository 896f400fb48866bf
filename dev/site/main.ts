import { parseArgs } from 'node:util'

import { startSiteServer } from './server'

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '4100' },
      lan: { type: 'boolean' },
      events: { type: 'boolean' }
    }
  })
  const { origin } = await startSiteServer({
    port: Number(values.port),
    isLanEnabled: values.lan,
    shouldRunEventScript: values.events
  })
  process.stdout.write(`Site stand-in listening on ${origin}\n`)
}

void main()
