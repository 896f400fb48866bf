import { io, type Socket } from 'socket.io-client'

import { createViolationError } from './assertions'

const SOCKET_TIMEOUT_MS = 5000

interface SocketOptions {
  siteUrl: string
  token: string | null
  namespace: string
}

/** Resolves with the connected socket, which the caller closes. Fails the check if the site refuses it. */
export function connectSocket({ siteUrl, token, namespace }: SocketOptions): Promise<Socket> {
  const { origin, pathname } = new URL(`${siteUrl}/socket.io`)
  const socket = io(origin + namespace, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false
  })
  return new Promise((resolve, reject) => {
    function rejectConnection(reason: string): void {
      clearTimeout(timer)
      socket.close()
      const fix = `Accept Socket.IO over WebSocket at ${pathname} with auth.token. Until then, the app polls.`
      reject(createViolationError({ field: 'connection', received: reason, fix }))
    }

    // The timeout of socket.io-client ends with the handshake, so it misses a namespace that never answers.
    const timer = setTimeout(() => rejectConnection('timeout'), SOCKET_TIMEOUT_MS)
    socket.once('connect_error', (error) => rejectConnection(error.message))
    socket.once('connect', () => {
      clearTimeout(timer)
      resolve(socket)
    })
  })
}

interface EventCapture extends SocketOptions {
  event: string
  /** Text that occurs only in the expected payload, because a live site also emits other users' events. */
  marker: string
  sendRequest: () => Promise<unknown>
}

/** Connects, calls `sendRequest` and resolves with the payload of the event that the request causes. */
export async function captureEvent({ event, marker, sendRequest, ...options }: EventCapture): Promise<unknown> {
  const socket = await connectSocket(options)
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    const payload = new Promise((resolve) => {
      socket.on(event, (candidate = null) => JSON.stringify(candidate).includes(marker) && resolve(candidate))
    })
    await sendRequest()
    const timeout = new Promise((_resolve, reject) => {
      const fix = `Emit ${event} on the namespace ${options.namespace}, also to the device that caused it.`
      timer = setTimeout(
        () => reject(createViolationError({ field: event, received: undefined, fix })),
        SOCKET_TIMEOUT_MS
      )
    })
    return await Promise.race([payload, timeout])
  } finally {
    clearTimeout(timer)
    socket.close()
  }
}
