import type { Server as HttpServer } from 'node:http'

import type { Socket } from 'socket.io'

import type { Site } from '../site'
import { getChatConnections, NAMESPACES } from './socket-events'

function relayTypingEvent(site: Site, senderSocket: Socket, chatId: string): void {
  const chat = site.state.chats.get(chatId)
  const connections = chat ? getChatConnections(site, chat) : []
  const sender = connections.find(({ socket }) => socket === senderSocket)?.user
  if (!sender) return
  for (const { socket, user } of connections) {
    if (user.id !== sender.id) socket.emit('chat.typing', { chatId, userId: sender.id })
  }
}

export function attachSocketServer(site: Site, httpServer: HttpServer): void {
  site.socketServer.attach(httpServer, {
    path: `${site.fixture.path}/socket.io`,
    cors: { origin: '*' },
    // Both sites share `httpServer`, so an upgrade for another path belongs to the other site.
    destroyUpgrade: false,
    allowRequest: (_request, callback) => callback(null, !site.state.isSocketBlocked)
  })

  for (const namespace of NAMESPACES) {
    site.socketServer.of(namespace).use((socket, next) => {
      if (site.devicesByToken.has(socket.handshake.auth.token)) return next()
      next(Object.assign(new Error('unauthorized'), { data: { statusCode: 401 } }))
    })
  }

  site.socketServer.on('connection', (socket) => {
    socket.on('chat.typing', (payload) => relayTypingEvent(site, socket, payload?.chatId))
  })
}
