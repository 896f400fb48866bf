import * as z from 'zod'

import { parseResponse } from './parse-response'
import { parseJsonBody } from './site-response'

const SCHEMA = z.object({ user: z.object({ name: z.string() }) })
const VALID_JSON = '{"user":{"name":"Sam"}}'

function parseText(text, { schema = SCHEMA, headers = { 'Content-Type': 'application/json' } } = {}) {
  return parseResponse({ statusCode: 200, headers, body: parseJsonBody(text) }, schema, true)
}

it.each(['', '{', '{"user":{"name":"Sam"}', '{"user":{"name":"a} <b>', '{"user":{"name":"\\'])(
  'reports the truncated JSON %j as unreachable',
  (text) => {
    expect(() => parseText(text)).toThrow(expect.objectContaining({ kind: 'unreachable' }))
  }
)

it.each([
  [`<br />\n<b>Warning</b>: Undefined array key<br />\n${VALID_JSON}`, { type: 'extra_text' }],
  [`${VALID_JSON}\n<!-- Page cached -->`, { type: 'extra_text' }],
  [`${VALID_JSON}0`, { type: 'extra_text' }],
  ['<!doctype html><style>h1 {}</style><h1>Back soon</h1>', { type: 'web_page' }],
  ['{"user":{"name":null}}', { type: 'invalid_field', field: 'user.name' }]
])('names the defect of %j', (text, defect) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ kind: 'invalid_response', defect }))
})

it('reads JSON after a byte order mark', () => {
  expect(parseText(`\uFEFF${VALID_JSON}`)).toEqual({ user: { name: 'Sam' } })
})

it('refuses a web page where no body is expected', () => {
  const options = { schema: z.unknown(), headers: { 'Content-Type': 'text/html' } }

  expect(() => parseText('<h1>Back soon</h1>', options)).toThrow(expect.objectContaining({ kind: 'invalid_response' }))
})
