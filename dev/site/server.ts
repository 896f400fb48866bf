import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'

import cors from 'cors'
import { secondsInHour } from 'date-fns/constants'
import express from 'express'
import { Server } from 'socket.io'

import { API_HEADER } from '@/lib/network/site-response'

import { startEventScript } from './control/event-script'
import { renderSettingsPage } from './control/settings-page'
import { DENTAL } from './fixtures/dental'
import { FLORIST } from './fixtures/florist'
import type { SiteFixture } from './fixtures/site-fixture'
import { createSiteRouter } from './routes/site-router'
import { createSiteState } from './seeding/site-state'
import { checkFollowUps } from './services/follow-ups'
import { attachSocketServer } from './services/socket-server'
import type { Site } from './site'

const LOOPBACK_ADDRESS = '127.0.0.1'
const PRIVACY_POLICY_PATH = path.join(__dirname, '../../docs/privacy-policy.md')

export interface SiteServerOptions {
  /** 0 selects a free port. */
  port: number
  isLanEnabled?: boolean
  shouldRunEventScript?: boolean
}

export interface SiteServer {
  /** The sites are `${origin}/florist` and `${origin}/dental`. */
  origin: string
  close: () => Promise<void>
}

function createSite(fixture: SiteFixture): Site {
  const revision = 1
  return {
    fixture,
    state: createSiteState(fixture, revision),
    socketServer: new Server({ serveClient: false }),
    devicesByToken: new Map(),
    pairingCodes: new Map(),
    revision,
    oldestCursorRevision: revision,
    followUpCheck: { checkedAtMs: Date.now() }
  }
}

export async function startSiteServer(options: SiteServerOptions): Promise<SiteServer> {
  const sites = [FLORIST, DENTAL].map(createSite)
  const app = express().disable('etag')
  // Closing an idle connection races with a busy client that is about to reuse it, which then sees a reset.
  const httpServer = createServer({ keepAliveTimeout: 0 }, app)

  app.use(cors({ exposedHeaders: ['Date', 'Retry-After', 'WWW-Authenticate', API_HEADER], maxAge: secondsInHour }))
  app.get('/', async (request, response) => response.send(await renderSettingsPage(sites, request)))
  app.get('/privacy-policy', async (_request, response) =>
    response.type('text').send(await readFile(PRIVACY_POLICY_PATH))
  )
  for (const site of sites) {
    app.use(site.fixture.path, createSiteRouter(site))
    attachSocketServer(site, httpServer)
  }

  httpServer.listen(options.port, options.isLanEnabled ? '0.0.0.0' : LOOPBACK_ADDRESS)
  await once(httpServer, 'listening')
  const { port } = httpServer.address() as AddressInfo
  sites.forEach(checkFollowUps)
  const stopEventScript = options.shouldRunEventScript ? startEventScript(sites) : null

  return {
    origin: `http://${LOOPBACK_ADDRESS}:${port}`,
    close: async () => {
      stopEventScript?.()
      for (const site of sites) {
        clearTimeout(site.followUpCheck.timer)
        site.socketServer.engine.close()
      }
      httpServer.close()
      httpServer.closeAllConnections()
      await once(httpServer, 'close')
    }
  }
}
