import { networkInterfaces } from 'node:os'
import { parseArgs } from 'node:util'

import { startSiteServer } from './server'

function getLanOrigins(port: string): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`)
}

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
  // The QR codes hold the address at which the page was opened, and a phone cannot reach loopback.
  const lanOrigins = values.lan ? getLanOrigins(new URL(origin).port) : []
  process.stdout.write(`Site stand-in (sign-in QR codes and controls): ${lanOrigins.join(' or ') || origin}\n`)
}

void main()
