import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { millisecondsInDay } from 'date-fns/constants'
import escapeHtml from 'escape-html'
import type { Request } from 'express'
import { toString as renderQrCode } from 'qrcode'

import type { TeamMember } from '@/features/accounts/schemas/team.schema'

import { createPairingCode } from '../services/pairing'
import type { Site } from '../site'

type ControlButton = [label: string, controlName: string, body: object]

const CONTROL_BUTTONS: ControlButton[] = [
  ['A customer writes', 'inbound-messages', { chatId: 'chat-1', body: 'Are you open this afternoon?' }],
  ['A new customer writes', 'inbound-messages', { contact: { phone: '+12025550199' }, body: 'Hello! Are you there?' }],
  ['A teammate replies', 'inbound-messages', { chatId: 'chat-1', direction: 'out', authorId: 'manager', body: 'Yes!' }],
  ['Answer 403 once', 'faults', { requestCount: 1, statusCode: 403 }],
  [
    'Answer 500 to three sends',
    'faults',
    { method: 'POST', pathSubstring: '/messages', requestCount: 3, statusCode: 500 }
  ],
  ['Delay five requests', 'faults', { requestCount: 5, delayMs: 3000 }],
  ['Close every socket', 'disconnections', {}],
  ['Block sockets', 'socket-blocks', { isBlocked: true }],
  ['Move the clock one day ahead', 'clock-offsets', { offsetMs: millisecondsInDay }],
  ['Make the Manager an Agent', 'roles', { userId: 'manager', role: 'agent' }],
  ['Empty the site', 'reset', { chatCount: 0 }],
  ['Generate 50,000 chats', 'reset', { chatCount: 50_000 }],
  ['Reset', 'reset', {}]
]

function renderButton(site: Site, [label, controlName, body]: ControlButton): string {
  const url = `${site.fixture.path}/dev/${controlName}`
  return `<button data-url="${url}" data-body="${encodeURIComponent(JSON.stringify(body))}">${label}</button>`
}

async function renderLogin(site: Site, member: TeamMember, request: Request): Promise<string> {
  const pairingRequest = createPairingCode(site, member.id, request)
  const linkQuery = new URLSearchParams({ ...pairingRequest })
  return `<article>
    <h3>${member.name} <small>${member.role}</small></h3>
    ${await renderQrCode(JSON.stringify(pairingRequest), { type: 'svg', margin: 2 })}
    <p>${pairingRequest.siteUrl}<br><code>${pairingRequest.pairingCode}</code></p>
    <a href="${escapeHtml(`shopbell://pair?${linkQuery}`)}">Open in Shopbell</a>
    ${renderButton(site, ['Revoke devices', 'revocations', { userId: member.id }])}
  </article>`
}

async function renderSite(site: Site, request: Request): Promise<string> {
  const logins = await Promise.all(site.state.team.map((member) => renderLogin(site, member, request)))
  return `<h2>${site.fixture.name}</h2>
    <div class="logins">${logins.join('')}</div>
    <div class="controls">${CONTROL_BUTTONS.map((button) => renderButton(site, button)).join('')}</div>`
}

export async function renderSettingsPage(sites: Site[], request: Request): Promise<string> {
  const layout = await readFile(path.join(__dirname, 'settings-page.html'), 'utf8')
  const sections = await Promise.all(sites.map((site) => renderSite(site, request)))
  return layout.replace('<!-- sites -->', () => sections.join(''))
}
