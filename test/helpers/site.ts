import axios from 'axios'

import type { Fault, ResetOptions } from '@/dev/site/control/control.schema'
import { startSiteServer } from '@/dev/site/server'
import type { PairingRequest } from '@/features/accounts/schemas/account.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message, MessageStatus } from '@/features/messages/schemas/message.schema'
import type { Capability } from '@/lib/network/site-profile'
import type { Role } from '@/lib/permissions'
import type { Page } from '@/lib/schemas'

export type SiteControl = ReturnType<typeof createSiteControl>

/** Drives one site of the stand-in over HTTP, as customers, teammates and the network would. */
function createSiteControl(siteUrl: string) {
  const http = axios.create({ baseURL: siteUrl, proxy: false })
  let adminToken: Promise<string> | undefined
  let isSocketBlocked = false

  async function sendControl<Result = unknown>(name: string, body: object = {}) {
    return (await http.post<Result>(`/dev/${name}`, body)).data
  }

  function createPairingCode(role: Role) {
    return sendControl<PairingRequest>('pairing-codes', { role })
  }

  /** Pairs a new device. Its `http` sends the device's token and resolves for every status. */
  async function pairDevice(role: Role) {
    const { pairingCode } = await createPairingCode(role)
    const deviceToken: string = (await http.post('/pair', { pairingCode })).data.deviceToken
    const headers = { Authorization: `Bearer ${deviceToken}` }
    return { deviceToken, http: axios.create({ baseURL: siteUrl, proxy: false, validateStatus: null, headers }) }
  }

  /** Calls the site's API from another device of the Admin. */
  async function requestAsAdmin<Result = unknown>(method: string, path: string, body?: object) {
    adminToken ??= pairDevice('admin').then(({ deviceToken }) => deviceToken)
    const headers = { Authorization: `Bearer ${await adminToken}` }
    return (await http.request<Result>({ method, url: path, data: body, headers })).data
  }

  return {
    siteUrl,
    sendControl,
    requestAsAdmin,
    createPairingCode,
    pairDevice,
    resetData: (options: ResetOptions = {}) => sendControl('reset', options),
    /** `fields` holds `chatId` or `contact`, and any message fields. The site does not validate them. */
    addInboundMessage: (fields: Record<string, unknown>) =>
      sendControl<{ message: Message; chat: Chat }>('inbound-messages', fields),
    editMessage: ({ chatId, id }: Pick<Message, 'chatId' | 'id'>, body: string) =>
      sendControl('message-edits', { chatId, messageId: id, body }),
    deleteMessage: ({ chatId, id }: Pick<Message, 'chatId' | 'id'>) =>
      sendControl('message-deletions', { chatId, messageId: id }),
    setMessageStatus: (messageId: string, status: MessageStatus, errorCode?: number) =>
      sendControl('message-statuses', { messageId, status, errorCode }),
    updateChat: (chatId: string, fields: Partial<Chat>) => sendControl<Chat>('chat-updates', { chatId, ...fields }),
    setRole: (userId: string, role: Role) => sendControl('roles', { userId, role }),
    setCapabilities: (capabilities: Capability[]) => sendControl('capabilities', { capabilities }),
    setUploadLimit: (maxUploadBytes: number) => sendControl('upload-limits', { maxUploadBytes }),
    /** Removes the header, the capabilities and the optional fields. */
    limitToBaseContract: () => sendControl('base-contract'),
    /** Describes each request that used something which the site does not declare. */
    getUnknownRequests: () => sendControl<string[]>('unknown-requests'),
    revokeUser: (userId: string) => sendControl('revocations', { userId }),
    /** Applies to the next matching request, unless `fault.requestCount` is set. */
    addFault: (fault: Partial<Fault>) => sendControl('faults', { requestCount: 1, ...fault }),
    removeFaults: () => sendControl('fault-removals'),
    closeSockets: () => sendControl('disconnections'),
    isSocketBlocked: () => isSocketBlocked,
    setSocketBlocked(isBlocked: boolean) {
      isSocketBlocked = isBlocked
      return sendControl('socket-blocks', { isBlocked })
    },
    emitEvent: (event: string, payload: unknown) => sendControl('events', { event, payload }),
    getChat: (chatId: string) => requestAsAdmin<Chat>('GET', `/chats/${chatId}`),
    /** Returns the chat's newest page, oldest first. */
    getMessages: async (chatId: string) =>
      (await requestAsAdmin<Page<Message>>('GET', `/chats/${chatId}/messages`)).items.reverse()
  }
}

/** Starts the stand-in on a free port. `siteData` replaces the florist's fixtures with generated records. */
export async function startSites(siteData?: ResetOptions) {
  const server = await startSiteServer({ port: 0 })
  const site = createSiteControl(`${server.origin}/florist`)
  const secondSite = createSiteControl(`${server.origin}/dental`)
  if (siteData) await site.resetData(siteData)
  return { server, site, secondSite }
}
