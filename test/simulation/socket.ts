import { EventEmitter } from 'node:events'

import type { SiteEvent } from './site-model'

/** Socket.IO's default ping interval plus its ping timeout. */
const HEARTBEAT_TIMEOUT_MS = 45_000

/** The members of a Socket.IO client that the app uses. Events that are queued when it disconnects are lost. */
export class SimulatedSocket extends EventEmitter {
  connected = false
  isStalled = false
  queuedEvents: SiteEvent[] = []
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined

  connect() {
    if (this.connected) return this
    this.connected = true
    this.emit('connect')
    return this
  }

  disconnect() {
    if (!this.connected) return this
    clearTimeout(this.heartbeatTimer)
    this.connected = false
    this.isStalled = false
    this.queuedEvents = []
    this.emit('disconnect')
    return this
  }

  /** Delivers no more events, but stays `connected` until the heartbeat times out. */
  stall() {
    if (!this.connected || this.isStalled) return
    this.isStalled = true
    this.heartbeatTimer = setTimeout(() => this.disconnect(), HEARTBEAT_TIMEOUT_MS)
  }

  onAny(listener: (name: string, payload: unknown) => void) {
    this.on('any', listener)
  }

  override off() {
    return this.removeAllListeners()
  }
}
