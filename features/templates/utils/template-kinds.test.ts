import { createInitialFormValues, createTemplateParameters, validateFormValues } from '../schemas/template-form.schema'
import { templateSchema } from '../schemas/template.schema'
import { renderTemplate } from './render-template'
import { getSiteOnlyReason } from './template-restriction'

const URL_BUTTON = { type: 'URL', text: 'Pay', url: 'https://shop.example/{{1}}' }
const CODE_FIELDS = { category: 'AUTHENTICATION', bodyText: '{{1}} is your code' }
const CODE_LINK_BUTTON = { type: 'URL', text: 'Copy', url: 'https://platform.example/otp?code=otp{{1}}' }

function createTemplate(fields) {
  const defaults = { id: '1', name: 'offer', language: 'en', category: 'MARKETING', status: 'APPROVED' }
  return templateSchema.parse({ ...defaults, headerType: 'NONE', bodyText: 'Hello', variableCount: 0, ...fields })
}

it.each([
  ['plain text', {}, []],
  ['numbered values', { bodyText: '{{1}} on {{2}}' }, ['body_1', 'body_2']],
  ['named values', { bodyText: 'On {{day}}' }, ['body_day']],
  ['text header', { headerType: 'TEXT', headerText: 'Order {{1}}' }, ['header_1']],
  ['image header', { headerType: 'IMAGE', buttons: [URL_BUTTON] }, ['media', 'buttons_0']],
  ['video header', { headerType: 'VIDEO' }, ['media']],
  ['document header', { headerType: 'DOCUMENT', buttons: [{ type: 'PHONE_NUMBER', text: 'Call' }] }, ['media']],
  ['quick replies', { buttons: [{ type: 'QUICK_REPLY', text: 'Yes' }] }, []],
  ['coupon without a label', { buttons: [{ type: 'COPY_CODE', hasParam: true }] }, ['buttons_0']],
  ['catalogue', { buttons: [{ type: 'CATALOG', text: 'Browse' }] }, []],
  ['flow', { buttons: [{ type: 'FLOW', text: 'Book' }] }, []],
  ['one-time code', { ...CODE_FIELDS, buttons: [{ type: 'OTP' }] }, ['body_1']],
  ['one-time code in a link', { ...CODE_FIELDS, buttons: [CODE_LINK_BUTTON] }, ['body_1']]
])('requires every value of the sendable kind "%s"', (_kind, fields, expectedKeys) => {
  const template = createTemplate(fields)

  const issues = validateFormValues(template, createInitialFormValues(template, null))

  expect(getSiteOnlyReason(template)).toBeNull()
  expect(issues.map(({ fieldKey }) => fieldKey)).toEqual(expectedKeys)
})

it.each([
  ['location header', { headerType: 'LOCATION' }, 'needsLocation'],
  ['single product', { headerType: 'PRODUCT', buttons: [{ type: 'SPM', text: 'View' }] }, 'needsProducts'],
  ['several products', { buttons: [{ type: 'MPM', text: 'View' }] }, 'needsProducts'],
  ['cards', { isSendable: false }, 'needsOtherValues'],
  ['expiring offer', { headerType: 'IMAGE', isSendable: '0', buttons: [{ type: 'COPY_CODE' }] }, 'needsOtherValues'],
  ['unknown header', { headerType: 'GIF' }, 'needsOtherValues']
])('marks the kind "%s" as site-only', (_kind, fields, expectedReason) => {
  expect(getSiteOnlyReason(createTemplate(fields))).toBe(expectedReason)
})

describe('a one-time code', () => {
  it.each([{ type: 'OTP' }, { type: 'COPY_CODE', hasParam: true }, CODE_LINK_BUTTON])(
    'also fills the button %j',
    (button) => {
      const parameters = createTemplateParameters(createTemplate({ ...CODE_FIELDS, buttons: [button] }), {
        body_1: ' 481516 '
      })

      expect(parameters).toMatchObject({ body: { 1: '481516' }, buttons: { 0: '481516' } })
    }
  )

  it('is limited to 15 characters', () => {
    const issues = validateFormValues(createTemplate(CODE_FIELDS), { media: null, texts: { body_1: '1'.repeat(16) } })

    expect(issues).toMatchObject([{ code: 'valueTooLong', maxLength: 15 }])
  })
})

describe('a URL button', () => {
  const template = createTemplate({ buttons: [URL_BUTTON] })

  it.each([
    ['pay/4512/?key=abc&step=2#card', 'pay/4512/?key=abc&step=2#card'],
    ['ramo pequeño', 'ramo%20peque%C3%B1o'],
    ['red%20roses?off=50%', 'red%20roses?off=50%25'],
    ['<a>"{{1}}"', '%3Ca%3E%22%7B%7B1%7D%7D%22'],
    [' https://shop.example/pay/4512 ', 'pay/4512'],
    ['www.shop.example/pay/4512', 'pay/4512']
  ])('turns the input %j into the link ending %s', (input, expectedEnding) => {
    const message = renderTemplate(template, createTemplateParameters(template, { buttons_0: input }))

    expect(message.template.buttons[0].url).toBe(`https://shop.example/${expectedEnding}`)
  })

  it('refuses a full link to another address', () => {
    const issues = validateFormValues(template, { media: null, texts: { buttons_0: 'https://other.example/pay' } })

    expect(issues).toMatchObject([{ code: 'foreignLink' }])
  })
})
