import { EventEmitter } from 'node:events'

import { createStore } from 'zustand/vanilla'

import { createEmitter } from '@/lib/async/emitter'
import { registerCleanup } from '@/test/helpers/cleanup'

import { createEchoWatchdog, MIN_ECHO_TIMEOUT_MS } from './echo-watchdog'

const SLOW_ECHO_MS = 5000

function startWatchdog() {
  jest.useFakeTimers()
  registerCleanup(() => jest.useRealTimers())
  const entries = createStore(() => new Map())
  const acceptances = createEmitter()
  const watchdog = createEchoWatchdog({ entries, onMessageAccepted: acceptances.subscribe })
  const disconnect = jest.fn(() => socket.emit('disconnect'))
  const socket = Object.assign(new EventEmitter(), { connected: true, disconnect })
  watchdog.watchSocket(socket)

  function sendReply(id, echoDelayMs) {
    acceptances.emit({ id })
    jest.advanceTimersByTime(echoDelayMs)
    watchdog.receiveMessage({ id, clientMessageId: `client-${id}` })
  }

  return { watchdog, entries, disconnect, sendReply }
}

it('disconnects only once on a host that always echoes late', () => {
  const { disconnect, sendReply } = startWatchdog()

  for (const id of ['a', 'b', 'c', 'd']) sendReply(id, SLOW_ECHO_MS)

  expect(disconnect).toHaveBeenCalledTimes(1)
})

it('returns to the shortest timeout once echoes are fast again', () => {
  const { disconnect, sendReply } = startWatchdog()
  sendReply('late', SLOW_ECHO_MS)
  sendReply('fast', 0)

  sendReply('stalled', MIN_ECHO_TIMEOUT_MS)

  expect(disconnect).toHaveBeenCalledTimes(2)
})

it('accepts an echo that precedes the response', () => {
  const { watchdog, entries, disconnect, sendReply } = startWatchdog()
  entries.setState(new Map([['client-a', {}]]), true)
  watchdog.receiveMessage({ id: 'a', clientMessageId: 'client-a' })

  sendReply('a', SLOW_ECHO_MS)

  expect(disconnect).not.toHaveBeenCalled()
})

it('keeps no record of a message that is not in the outbox', () => {
  const { watchdog, disconnect, sendReply } = startWatchdog()
  watchdog.receiveMessage({ id: 'a', clientMessageId: 'from-another-device' })

  sendReply('a', SLOW_ECHO_MS)

  expect(disconnect).toHaveBeenCalled()
})
