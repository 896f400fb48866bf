import { seedTeamwork } from '../seeding/teamwork'
import { addMessage, reportMessageStatus } from '../services/messages'
import type { Site } from '../site'

const STATUS_INTERVAL_MS = 2000
const INBOUND_INTERVAL_MS = 25_000

function advanceStatuses(site: Site): void {
  for (const message of site.state.messagesByClientId.values()) {
    if (message.type === 'note' || message.type === 'reaction') continue
    if (message.status === 'sent') reportMessageStatus(site, message, 'delivered')
    else if (message.status === 'delivered') reportMessageStatus(site, message, 'read')
  }
}

function receiveScriptedMessage(site: Site, index: number): void {
  const { scriptedMessages } = site.fixture
  const scriptedMessage = scriptedMessages[index % scriptedMessages.length]
  const chat = scriptedMessage && site.state.chats.get(scriptedMessage.chatId)
  if (chat && !chat.contact.isBlocked) addMessage(site, chat, { body: scriptedMessage.body })
}

/** Marks sent messages delivered, then read, and has customers write to the paired sites in turn. */
export function startEventScript(sites: Site[]): () => void {
  const messageCounts = new Map<Site, number>()
  let tickCount = 0
  sites.forEach(seedTeamwork)

  const statusTimer = setInterval(() => sites.forEach(advanceStatuses), STATUS_INTERVAL_MS)
  const inboundTimer = setInterval(() => {
    const pairedSites = sites.filter((site) => site.devicesByToken.size > 0)
    const site = pairedSites[tickCount % pairedSites.length]
    tickCount += 1
    if (!site) return
    const messageCount = messageCounts.get(site) ?? 0
    receiveScriptedMessage(site, messageCount)
    messageCounts.set(site, messageCount + 1)
  }, INBOUND_INTERVAL_MS)

  return () => {
    clearInterval(statusTimer)
    clearInterval(inboundTimer)
  }
}
