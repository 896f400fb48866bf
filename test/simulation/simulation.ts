import { setImmediate as waitForEventLoop } from 'node:timers/promises'

import { onlineManager } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'
import { io } from 'socket.io-client'

import { createFakeAdapters } from '../fakes/fake-adapters'
import { observeChat } from '../helpers/chat-observer'
import { startAppProcess } from './app-process'
import { createDeliveryChecker } from './delivery-checker'
import { createNetwork } from './network'
import { CHAT_IDS, createSiteModel } from './site-model'
import type { Step } from './steps'

/** Runs the promise callbacks and zero-delay timers that are due. */
async function flushPromises() {
  await waitForEventLoop()
  jest.advanceTimersByTime(0)
  await waitForEventLoop()
}

function listStatuses(messages: { body: string | null; status: string }[]) {
  return messages.map(({ body, status }) => `${body}: ${status}`)
}

/** Runs `steps`, checking the screen after each, then repairs the network and checks that phone and site agree. */
export async function runSimulation(steps: Step[]) {
  const adapters = createFakeAdapters()
  const checker = createDeliveryChecker()
  const network = createNetwork((request): unknown => site.handleRequest(request))
  const site = createSiteModel(network.queueEvent)
  jest.mocked(io).mockImplementation(network.createSocket as never)
  onlineManager.setOnline(true)
  let app = await launchApp()

  async function launchApp() {
    const newApp = await startAppProcess(adapters, network)
    newApp.session.outbox.onSendFailed(({ entry }) => checker.recordFailure(entry.content.body))
    return newApp
  }

  async function relaunchApp() {
    if (app.hasCrashed()) checker.clearShownStatuses()
    app.stopProcess()
    app = await launchApp()
    await flushPromises()
  }

  function getFailedBubbles() {
    return app.chat.getBubbles().filter((bubble) => bubble.outboxEntryId !== null && bubble.status === 'failed')
  }

  async function applyStep(step: Step): Promise<unknown> {
    switch (step.type) {
      case 'send': {
        const reply = checker.createReply(app.chat.chatId)
        return void app.chat.sendText(reply.body).then(() => (reply.isQueued = true))
      }
      case 'retry': {
        const bubble = getFailedBubbles()[step.index % getFailedBubbles().length]
        return bubble && void app.session.outbox.retryMessage(bubble)
      }
      case 'open-chat':
        app.chat.closeChat()
        await flushPromises()
        return (app.chat = observeChat(app.session, step.chatId))
      case 'receive': {
        const body = `question ${site.getMessages(step.chatId).length}`
        return site.addMessage({ chatId: step.chatId, direction: 'in', body })
      }
      case 'report-status': {
        const replies = site.getMessages(step.chatId).filter(({ direction }) => direction === 'out')
        return replies.length > 0 && site.reportStatus(replies[step.index % replies.length], step.status)
      }
      case 'deliver-request':
        return network.deliverRequest(step.index, step.outcome)
      case 'deliver-response':
        return network.deliverResponse(step.index)
      case 'deliver-event':
        return network.deliverEvent(step.index)
      case 'answer-all-requests':
        while (network.getRequestCount() > 0) network.deliverRequest(0, step.outcome)
        while (network.getResponseCount() > 0) network.deliverResponse(0)
        return
      case 'deliver-everything':
        while (!network.isIdle()) {
          await runStep({ type: 'answer-all-requests', outcome: 'success' })
          await runStep({ type: 'deliver-event', index: 0 })
        }
        return
      case 'advance-time':
        return jest.advanceTimersByTimeAsync(step.durationMs)
      case 'synchronize':
        return void Promise.allSettled([app.session.sync.synchronize()])
      case 'drop-socket':
        return network.dropSocket()
      case 'go-offline':
        return onlineManager.setOnline(false)
      case 'go-online':
        return onlineManager.setOnline(true)
      case 'restart':
        void app.session.client.storage.flushCache()
        await flushPromises()
        return relaunchApp()
      case 'schedule-crash':
        return app.scheduleCrash(step.writeCount)
    }
  }

  async function runStep(step: Step) {
    await applyStep(step)
    await flushPromises()
    if (app.hasCrashed()) await relaunchApp()

    const { chatId, getBubbles } = app.chat
    const draft = app.session.outbox.drafts.getDraft(chatId, 'reply')
    // The draft counts as a message: restoring one that is already queued would invite a second send.
    checker.assertReplies('screen', chatId, [...getBubbles(), { body: draft.text }])
    checker.assertBubbleStatuses(getBubbles())
    checker.assertRowStatuses(app.session.chatCache.getChats())
  }

  async function assertOpenChatMatchesSite() {
    await runStep({ type: 'deliver-everything' })
    await runStep({ type: 'advance-time', durationMs: millisecondsInMinute })
    await runStep({ type: 'go-offline' })
    await runStep({ type: 'go-online' })
    await runStep({ type: 'deliver-everything' })
    while (getFailedBubbles().length > 0) await runStep({ type: 'retry', index: 0 })
    await runStep({ type: 'deliver-everything' })

    const siteMessages = site.getMessages(app.chat.chatId)
    checker.assertReplies('site', app.chat.chatId, siteMessages)
    expect(listStatuses(app.chat.getBubbles())).toEqual(listStatuses(siteMessages))
  }

  try {
    for (const step of steps) await runStep(step)

    app.scheduleCrash(Infinity)
    await assertOpenChatMatchesSite()
    for (const chatId of CHAT_IDS.filter((id) => id !== app.chat.chatId)) {
      await runStep({ type: 'open-chat', chatId })
      await assertOpenChatMatchesSite()
    }
    expect(app.session.outbox.entries.getState().size).toBe(0)
  } finally {
    app.stopProcess()
    await flushPromises()
    jest.clearAllTimers()
    jest.mocked(io).mockReset()
  }
}
