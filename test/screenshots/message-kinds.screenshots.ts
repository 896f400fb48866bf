import { CATALOG_ORDER_MESSAGES, EVENT_PLANNING_MESSAGES } from '@/dev/site/fixtures/florist-message-kinds'

import { CONTACT } from '../browser/helpers/message-list'
import type { SiteControl } from '../helpers/site'
import { test } from './helpers/fixtures'

/** Adds a read chat that holds only `fixtures`. */
async function addChat(site: SiteControl, fixtures) {
  const library = await site.requestAsAdmin('GET', '/media')
  for (const [, author, body, { change, referralMediaId, ...fields } = {}] of fixtures) {
    fields.referral &&= { ...fields.referral, media: library.items.find(({ id }) => id === referralMediaId) }
    const sender = author === 'customer' ? {} : { direction: 'out', authorId: author, status: 'read' }
    const { message } = await site.addInboundMessage({ contact: CONTACT, body, ...sender, ...fields })
    if (change === 'edited') await site.editMessage(message, body)
    if (change === 'deleted') await site.deleteMessage(message)
    await site.updateChat(message.chatId, { unreadCount: 0 })
  }
}

const createPhoto = (mediaId: string, fields = {}) => [0, 'customer', null, { type: 'image', mediaId, ...fields }]

const MESSAGES_BY_SCREEN = {
  order: CATALOG_ORDER_MESSAGES.slice(0, 5),
  contacts: CATALOG_ORDER_MESSAGES.slice(5),
  form: EVENT_PLANNING_MESSAGES.slice(0, 4),
  album: EVENT_PLANNING_MESSAGES.slice(5),
  text: [
    EVENT_PLANNING_MESSAGES[4],
    [0, 'customer', 'Thanks.Is www.flowers.store/roses yours? Order 2025550177'],
    [0, 'customer', 'اتصلوا على +1 202 555 0177 أو ٠٥٠ ١٢٣ ٤٥٦٧ من فضلكم\n1. ورد أبيض\n2. بطاقة'],
    [0, 'agent', null, { type: 'file', mediaId: 'price-list' }]
  ],
  photos: [
    [0, 'agent', null, { type: 'video', mediaId: 'bouquet-close-up' }],
    createPhoto('bouquet-blush'),
    createPhoto('bouquet-coral', { reactions: [{ direction: 'out', emoji: '❤️' }] }),
    createPhoto('bouquet-lilac')
  ]
}

for (const [name, fixtures] of Object.entries(MESSAGES_BY_SCREEN)) {
  test(`${name} @arabic`, async ({ app, site, captureScreen }) => {
    await addChat(site, fixtures)
    await app.signIn()
    await app.openChat(CONTACT.name)
    await captureScreen(name)
  })
}
