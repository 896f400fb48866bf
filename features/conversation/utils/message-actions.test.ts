import { createTimelineMessage } from '@/test/helpers/timeline-message'

import { canReactTo, canRetryMessage, getCopyableText, isQuotable } from './message-actions'

describe('isQuotable', () => {
  it.each([
    [{ type: 'text', status: 'read' }, true],
    [{ type: 'note', status: 'sent' }, false],
    [{ type: 'text', status: 'pending' }, false],
    [{ type: 'text', status: 'failed' }, false]
  ] as const)('for %j returns %s', (fields, expected) => {
    expect(isQuotable(createTimelineMessage(fields))).toBe(expected)
  })
})

describe('canReactTo', () => {
  it.each([
    [{ createdAt: '2027-01-02T10:00:00Z' }, true],
    [{ createdAt: '2026-12-31T10:00:00Z' }, false],
    [{ createdAt: '2027-01-30T10:00:00Z', deletedAt: '2027-01-30T10:01:00Z' }, false]
  ])('for %j returns %s on 31 January', (fields, expected) => {
    expect(canReactTo(createTimelineMessage(fields), Date.parse('2027-01-31T10:00:00Z'))).toBe(expected)
  })
})

describe('canRetryMessage', () => {
  it.each([
    [{ type: 'template' }, { canSendTemplates: false }, false],
    [{ type: 'template' }, { isWindowExpired: true }, true],
    [{ type: 'text' }, { canSendTemplates: false }, true],
    [{ type: 'text' }, { isWindowExpired: true }, false],
    [{ type: 'image', failureReason: 'file_deleted' }, {}, false]
  ] as const)('for %j with %j returns %s', (fields, context, expected) => {
    const defaults = { isWindowExpired: false, canSendTemplates: true }

    expect(canRetryMessage({ ...createTimelineMessage({}), ...fields }, { ...defaults, ...context })).toBe(expected)
  })
})

describe('getCopyableText', () => {
  it.each([
    [{ body: '2*3*4\t*Sale*' }, '2*3*4\t*Sale*'],
    [{ contactCard: { name: 'Bea', phone: '+12025550112' } }, 'Bea\n+12025550112'],
    [{ location: { name: 'Studio', latitude: 38.9, longitude: -77 } }, 'Studio\n38.9, -77'],
    [{}, '']
  ])('for %j returns %j', (fields, expectedText) => {
    expect(getCopyableText(createTimelineMessage({ body: null, ...fields }))).toBe(expectedText)
  })
})
