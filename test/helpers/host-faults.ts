/** Faults for `site.addFault`. Each lasts until `site.removeFaults`. */
export const MEMBERS_ONLY_FAULT = {
  statusCode: 401,
  body: '{"code":"rest_not_logged_in","message":"Members only"}',
  headers: { 'Content-Type': 'application/json' },
  requestCount: 1000
}
export const FIREWALL_FAULT = { statusCode: 403, body: '<h1>Forbidden</h1>', requestCount: 1000 }
