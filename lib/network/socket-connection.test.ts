import { EventEmitter } from 'node:events'

import { onlineManager } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'

import { registerCleanup } from '@/test/helpers/cleanup'

import { keepSocketConnected } from './socket-connection'

/** Keeps a socket connected to a host that closes each connection after `socket.lifetimeMs`. */
function connectToClosingHost(lifetimeMs) {
  jest.useFakeTimers()
  registerCleanup(() => jest.useRealTimers())
  onlineManager.setOnline(true)
  const emitter = new EventEmitter()
  const socket = {
    lifetimeMs,
    on: emitter.on.bind(emitter),
    off: () => emitter.removeAllListeners(),
    disconnect: () => emitter.emit('disconnect'),
    connect: jest.fn(() => {
      emitter.emit('connect')
      setTimeout(socket.disconnect, socket.lifetimeMs)
    })
  }
  registerCleanup(keepSocketConnected(socket))
  return socket
}

it('keeps increasing the backoff while the host closes each socket after 2 s', () => {
  const socket = connectToClosingHost(2000)
  jest.advanceTimersByTime(5 * millisecondsInMinute)
  socket.connect.mockClear()

  jest.advanceTimersByTime(10 * millisecondsInMinute)

  expect(socket.connect.mock.calls.length).toBeGreaterThanOrEqual(1)
  expect(socket.connect.mock.calls.length).toBeLessThanOrEqual(4)
})

it('reconnects within a second after each stable connection', () => {
  const socket = connectToClosingHost(millisecondsInMinute - 1000)

  jest.advanceTimersByTime(10 * millisecondsInMinute)

  expect(socket.connect).toHaveBeenCalledTimes(11)
})
