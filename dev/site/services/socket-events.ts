import type { Socket } from 'socket.io'

import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'

import { limitToContract } from '../http/base-records'
import type { Device, Site } from '../site'
import { getTeamMember, isChatVisible } from './team'

export const NAMESPACES = ['/', '/push'] as const

interface Connection {
  socket: Socket
  device: Device
  user: TeamMember
}

export function getConnections(site: Site, namespace: (typeof NAMESPACES)[number]): Connection[] {
  return Array.from(site.socketServer.of(namespace).sockets.values()).flatMap((socket) => {
    const device = site.devicesByToken.get(socket.handshake.auth.token)
    return device ? [{ socket, device, user: getTeamMember(site, device.userId) }] : []
  })
}

export function getChatConnections(site: Site, chat: Chat): Connection[] {
  return getConnections(site, '/').filter(({ user }) => isChatVisible(user, chat))
}

export function emitChatEvent(site: Site, chat: Chat, event: string, payload: unknown): void {
  for (const { socket } of getChatConnections(site, chat)) socket.emit(event, limitToContract(site, payload))
}

/** Closes the transport, as a network failure would, so clients reconnect by themselves. */
export function closeSockets(site: Site, shouldClose: (device: Device) => boolean = () => true): void {
  for (const { socket, device } of NAMESPACES.flatMap((namespace) => getConnections(site, namespace))) {
    if (shouldClose(device)) socket.conn.close()
  }
}
