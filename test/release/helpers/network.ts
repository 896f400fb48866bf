import WebSocket from 'ws'

import { ExpoEventEmitter } from './stub'

/** A release build accepts only HTTPS, so the app uses this origin and the stubs forward it to the stand-in. */
export const SITE_ORIGIN = 'https://shop.test'

function getStandInUrl(url: string, standInOrigin: string) {
  const { origin, pathname, search } = new URL(url.replace(/^wss:/, 'https:'))
  if (origin !== SITE_ORIGIN) throw new Error(`Expected a request to ${SITE_ORIGIN}, received ${url}`)
  return standInOrigin + pathname + search
}

/** The native half of expo/fetch. `ByteArray` is the bundle's `Uint8Array`, so that its `instanceof` checks pass. */
export function createFetchModule(standInOrigin: string, ByteArray: Uint8ArrayConstructor) {
  class NativeResponse extends ExpoEventEmitter {
    nodeResponse = new Response()

    get _rawHeaders() {
      return [...this.nodeResponse.headers]
    }
    get status() {
      return this.nodeResponse.status
    }
    text() {
      return this.nodeResponse.text()
    }
    /** Resolves with the whole body, as the native module does when the response is already complete. */
    async startStreaming() {
      return new ByteArray(await this.nodeResponse.arrayBuffer())
    }
    cancelStreaming() {}
  }

  class NativeRequest {
    controller = new AbortController()

    constructor(readonly response: NativeResponse) {}

    async start(url, { method, headers, redirect }, body) {
      const options = { method, headers, redirect, body, signal: this.controller.signal }
      this.response.nodeResponse = await fetch(getStandInUrl(url, standInOrigin), options)
    }
    cancel() {
      this.controller.abort()
    }
  }

  return { NativeRequest, NativeResponse }
}

/** The native half of React Native's `WebSocket`. */
export function createWebSocketModule(standInOrigin: string, emitEvent: (name: string, payload: object) => void) {
  const sockets = new Map<number, WebSocket>()

  return {
    connect(url, protocols, options, id) {
      const socket = new WebSocket(getStandInUrl(url, standInOrigin))
      socket.on('open', () => emitEvent('websocketOpen', { id }))
      socket.on('message', (data) => emitEvent('websocketMessage', { id, type: 'text', data: String(data) }))
      socket.on('close', (code) => emitEvent('websocketClosed', { id, code }))
      socket.on('error', ({ message }) => emitEvent('websocketFailed', { id, message }))
      sockets.set(id, socket)
    },
    send: (data, id) => sockets.get(id).send(data),
    close: (code, reason, id) => sockets.get(id).close()
  }
}
