import assert from 'node:assert/strict'

import type { Message } from '@/features/messages/schemas/message.schema'

import { PAGE_SIZE } from './message-pages'
import { startSimulation, type Simulation } from './simulation'
import { CHAT_IDS } from './site-model'
import type { Step } from './steps'

const REPAIR_DURATION_MS = 30_000
const REPAIR_INTERVAL_MS = 10_000

/** A refresh is only certain to fetch the newest page, so older messages may keep an earlier status or reaction. */
function formatMessages(messages: Pick<Message, 'body' | 'status' | 'reactions'>[]) {
  return messages.map(({ body, status, reactions }, index) =>
    index < messages.length - PAGE_SIZE ? body : `${body}: ${status} ${reactions.map(({ emoji }) => emoji)}`
  )
}

async function repairNetwork({ runStep }: Simulation) {
  await runStep({ type: 'schedule-crash', writeCount: Infinity })
  // Dropped requests time out, while their retries are answered.
  for (let elapsedMs = 0; elapsedMs < REPAIR_DURATION_MS; elapsedMs += REPAIR_INTERVAL_MS) {
    await runStep({ type: 'deliver-everything' })
    await runStep({ type: 'advance-time', durationMs: REPAIR_INTERVAL_MS })
  }
  await runStep({ type: 'go-offline' })
  await runStep({ type: 'go-online' })
  await runStep({ type: 'deliver-everything' })
}

/** Retries the open chat's failed replies, loads its gaps and reads it to the end. */
async function assertOpenChatMatchesSite({ site, deliveryChecker, runStep, getLoadedScreen }: Simulation) {
  const chat = getLoadedScreen()
  assert(chat, 'The open chat is not loaded')
  while (chat.getFailedBubbles().length > 0) await runStep({ type: 'retry', index: 0 })
  await runStep({ type: 'deliver-everything' })

  const siteMessages = site.getMessages(chat.chatId)
  for (let pageCount = 0; chat.getGaps().length > 0; pageCount += 1) {
    assert(pageCount <= siteMessages.length, `A gap remains in ${chat.chatId} after ${pageCount} pages`)
    await runStep({ type: 'load-gap', index: -1, page: 'olderPage' })
    await runStep({ type: 'deliver-everything' })
  }
  deliveryChecker.assertSiteReplies(chat.chatId)
  assert.deepEqual(formatMessages(chat.getBubbles()), formatMessages(siteMessages))

  await runStep({ type: 'view-message', index: -1 })
  await runStep({ type: 'deliver-everything' })
  assert.deepEqual(site.getUnreadMessages(chat.chatId), [])
}

/** Runs `steps`, checking the screen after each, then repairs the network and checks that phone and site agree. */
export async function runSimulation(steps: Step[]) {
  const simulation = await startSimulation()
  try {
    for (const step of steps) await simulation.runStep(step)

    await repairNetwork(simulation)
    const openChatId = simulation.getLoadedScreen()?.chatId
    if (openChatId) await assertOpenChatMatchesSite(simulation)
    for (const chatId of CHAT_IDS.filter((id) => id !== openChatId)) {
      await simulation.runStep({ type: 'open-chat', chatId })
      await assertOpenChatMatchesSite(simulation)
    }
    assert.equal(simulation.getSession().outbox.entries.getState().size, 0)
  } finally {
    await simulation.stopSimulation()
  }
}
