import { once } from 'node:events'
import { existsSync } from 'node:fs'
import type { AddressInfo } from 'node:net'
import path from 'node:path'

import express from 'express'

const PREVIEW_DIRECTORY = path.join(__dirname, '../../../dist/preview')

/** Serves the static preview build on a free loopback port. */
export async function startPreviewServer() {
  if (!existsSync(PREVIEW_DIRECTORY)) throw new Error(`${PREVIEW_DIRECTORY} is missing. Run "npm run build:preview".`)

  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .get('/favicon.ico', (_request, response) => response.sendStatus(204))
    .listen(0, '127.0.0.1')
  await once(server, 'listening')

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections()
  }
}
