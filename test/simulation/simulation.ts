import { setImmediate as waitForEventLoop } from 'node:timers/promises'

import { onlineManager } from '@tanstack/react-query'
import { io } from 'socket.io-client'

import { messageSchema } from '@/features/messages/schemas/message.schema'
import { findReadMark } from '@/features/messages/utils/unread-messages'

import { createFakeAdapters } from '../fakes/fake-adapters'
import { startAppProcess } from './app-process'
import { openChatScreen, type ChatScreen } from './chat-screen'
import { createDeliveryChecker } from './delivery-checker'
import { createHistoryChecker } from './history-checker'
import { createNetwork } from './network'
import { runOutage } from './outage'
import { createSiteModel, LONG_CHAT_ID } from './site-model'
import type { Step } from './steps'

/** Runs the promise callbacks and zero-delay timers that are due. */
async function flushPromises() {
  await waitForEventLoop()
  jest.advanceTimersByTime(0)
  await waitForEventLoop()
}

/** Returns the item at `index` modulo the length. A negative `index` counts from the end. */
function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items.at(index % items.length)
}

/** Starts a task that later steps complete or fail. */
function startTask(task: Promise<unknown>) {
  void Promise.allSettled([task])
}

export type Simulation = Awaited<ReturnType<typeof startSimulation>>

/** Starts a site, a network and an app that has the long chat open. */
export async function startSimulation() {
  const adapters = createFakeAdapters()
  const network = createNetwork(
    (request): unknown => site.handleRequest(request),
    (replyBody, statusCode): void => deliveryChecker.recordError(replyBody, statusCode)
  )
  const site = createSiteModel(network.queueEvent)
  const searchResultIds = new Set<string>()
  const deliveryChecker = createDeliveryChecker(site, (id) => network.isEventReordered(id) || searchResultIds.has(id))
  const historyChecker = createHistoryChecker(site, network)
  jest.mocked(io).mockImplementation(network.createSocket as never)
  onlineManager.setOnline(true)
  let app = await startAppProcess(adapters, network)
  let screen: ChatScreen | null = openChatScreen(app.session, LONG_CHAT_ID)

  function getEntries() {
    return [...app.session.outbox.entries.getState().values()]
  }

  async function relaunchApp() {
    if (app.hasCrashed()) deliveryChecker.clearShownStatuses()
    app.stopProcess()
    screen?.closeChat()
    app = await startAppProcess(adapters, network)
    // A restart during a cache reset finds no sync cursor, and drops the stored chats with their messages.
    if (app.session.chatCache.getChats().length === 0) deliveryChecker.recordCacheReset()
    screen &&= openChatScreen(app.session, screen.chatId)
    await flushPromises()
  }

  /** The Chat screen shows no messages and no composer until its chat is loaded. */
  function getLoadedScreen() {
    return screen && app.session.chatCache.getChat(screen.chatId) ? screen : null
  }

  function applyScreenStep(chat: ChatScreen, step: Step): unknown {
    switch (step.type) {
      case 'send': {
        const reply = deliveryChecker.createReply(chat.chatId, getEntries())
        return void chat.sendText(reply.body).then(() => (reply.isQueued = true))
      }
      case 'retry': {
        const bubble = selectItem(chat.getFailedBubbles(), step.index)
        return bubble && void app.session.outbox.retryMessage(bubble)
      }
      case 'load-gap':
        return chat.loadPage(selectItem(chat.getGaps(), step.index)?.[step.page] ?? null)
      case 'jump': {
        const message = selectItem(site.getMessages(chat.chatId), step.index)
        return message && chat.loadPage({ aroundMessageId: message.id })
      }
      case 'open-search-result': {
        const message = selectItem(site.getMessages(chat.chatId), step.index)
        if (!message) return
        searchResultIds.add(message.id)
        return startTask(app.session.messageStore.addMessage(messageSchema.parse(message)))
      }
      case 'view-message': {
        const bubble = selectItem(chat.getSiteBubbles(), step.index)
        const readMark = bubble && findReadMark(chat.getTimeline().unreadMessages, bubble)
        if (!readMark) return
        historyChecker.assertReadMark(chat, readMark.id)
        return startTask(app.session.chatActions.readMarks.submitMark(chat.chatId, readMark.id))
      }
    }
  }

  async function applyStep(step: Step): Promise<unknown> {
    switch (step.type) {
      case 'open-chat':
        await runStep({ type: 'close-chat' })
        return (screen = openChatScreen(app.session, step.chatId))
      case 'close-chat':
        screen?.closeChat()
        return (screen = null)
      case 'receive':
        return Array.from({ length: step.count }, () => site.addMessage(step.chatId))
      case 'receive-reaction': {
        const message = selectItem(site.getMessages(step.chatId), step.index)
        return message && site.addReaction(message, step.emoji)
      }
      case 'report-status': {
        const replies = site.getMessages(step.chatId).filter(({ direction }) => direction === 'out')
        const reply = selectItem(replies, step.index)
        return reply && site.reportStatus(reply, step.status)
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
        while (network.hasRequests() || network.hasEvents()) {
          if (network.hasRequests()) await runStep({ type: 'answer-all-requests', outcome: 'success' })
          if (network.hasEvents()) await runStep({ type: 'deliver-event', index: 0 })
        }
        return
      case 'advance-time':
        return jest.advanceTimersByTimeAsync(step.durationMs)
      case 'outage':
        return runOutage(step, runStep, getEntries)
      case 'synchronize':
        return startTask(app.session.sync.synchronize())
      case 'reset-cache':
        deliveryChecker.recordCacheReset()
        return startTask(app.session.resetCache())
      case 'drop-socket':
        return network.dropSocket()
      case 'stall-socket':
        return network.stallSocket()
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
      default: {
        const chat = getLoadedScreen()
        return chat && applyScreenStep(chat, step)
      }
    }
  }

  function assertScreen(chat: ChatScreen) {
    const { items, messages: bubbles } = chat.getTimeline()
    const draft = app.session.outbox.drafts.getDraft(chat.chatId, 'reply')
    historyChecker.assertNoHiddenMessage(chat, items)
    // The draft counts as a message: restoring one that is already queued would invite a second send.
    deliveryChecker.assertScreenReplies(chat.chatId, [...bubbles, { body: draft.text }])
    deliveryChecker.assertBubbleStatuses(bubbles)
  }

  /** Applies `step` and checks the invariants. */
  async function runStep(step: Step) {
    await applyStep(step)
    await flushPromises()
    if (app.hasCrashed()) await relaunchApp()

    const chat = getLoadedScreen()
    if (chat) assertScreen(chat)
    deliveryChecker.assertFailureCauses(getEntries())
    deliveryChecker.assertRowStatuses(app.session.chatCache.getChats())
  }

  return {
    site,
    deliveryChecker,
    runStep,
    getLoadedScreen,
    getSession: () => app.session,
    async stopSimulation() {
      app.stopProcess()
      await flushPromises()
      jest.clearAllTimers()
      jest.mocked(io).mockReset()
    }
  }
}
