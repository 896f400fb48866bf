import { templateParametersSchema, templateSchema } from '../schemas/template.schema'
import { getFieldContext, getFieldExcerpt } from './field-context'
import { renderTemplate } from './render-template'
import { getTemplateFields, getTemplateTextFields } from './template-fields'
import { findTemplateLanguage } from './template-filters'
import { validateTemplateParameters } from './template-validation'

const URL_BUTTON = { type: 'url', text: 'Track', hasParam: true, url: 'https://shop.example/orders/{{1}}' }

function createTemplate(overrides = {}) {
  return templateSchema.parse({
    id: 'template-1',
    name: 'order_ready',
    language: 'en_US',
    category: 'utility',
    status: 'approved',
    headerType: 'none',
    bodyText: 'Hi {{1}}',
    variableCount: 1,
    ...overrides
  })
}

function createParameters(values) {
  return templateParametersSchema.parse({ templateId: 'template-1', ...values })
}

function getFieldKeys(overrides) {
  return getTemplateFields(createTemplate(overrides)).map((field) => field.key)
}

function getIssues(overrides, values, headerMime = null) {
  return validateTemplateParameters(createTemplate(overrides), createParameters(values), headerMime)
}

describe('getTemplateFields', () => {
  it('returns separate fields for {{1}} in the header, the body and a button', () => {
    const keys = getFieldKeys({ headerType: 'text', headerText: 'Order {{1}}', buttons: [URL_BUTTON] })

    expect(keys).toEqual(['header_1', 'body_1', 'buttons_0'])
  })

  it.each([
    ['Thank you', []],
    ['{{1}}, we mean it, {{ 1 }}', ['body_1']],
    ['{{10}} {{2}} {{1}}', ['body_1', 'body_2', 'body_10']],
    ['{{last_name}}, {{first_name}}', ['body_last_name', 'body_first_name']]
  ])('reads the body %j as %j', (bodyText, expectedKeys) => {
    expect(getFieldKeys({ bodyText })).toEqual(expectedKeys)
  })

  it('returns a field for header media', () => {
    expect(getFieldKeys({ headerType: 'video' })).toEqual(['media', 'body_1'])
  })

  it('keys a button field by its index among all buttons', () => {
    expect(getFieldKeys({ buttons: [{ type: 'quick_reply', text: 'Yes' }, URL_BUTTON] })).toContain('buttons_1')
  })
})

describe('validateTemplateParameters', () => {
  it.each([
    ['', 'required'],
    ['   ', 'required'],
    ['12 Mill Lane\nSpringfield', 'lineBreak'],
    ['12\tMill Lane', 'tab'],
    ['12     Mill Lane', 'consecutiveSpaces']
  ])('reports %j as %s', (value, code) => {
    expect(getIssues({}, { body: { 1: value } })).toEqual([{ fieldKey: 'body_1', code }])
  })

  it.each(['Tom', ' Tom\n', 'a    b', '0'])('accepts %j', (value) => {
    expect(getIssues({}, { body: { 1: value } })).toEqual([])
  })

  it('requires a placeholder that is named like an Object property', () => {
    expect(getIssues({ bodyText: '{{constructor}}' }, {})).toMatchObject([{ code: 'required' }])
  })

  it('reports a filled body over 1,024 characters on its longest value', () => {
    const issues = getIssues({ bodyText: '{{1}} {{2}}' }, { body: { 1: 'Tom', 2: 'x'.repeat(1021) } })

    expect(issues).toEqual([{ fieldKey: 'body_2', code: 'bodyTooLong', length: 1025, maxLength: 1024 }])
  })

  it('reports a filled header over 60 characters', () => {
    const overrides = { headerType: 'text', headerText: 'Order {{1}}', bodyText: 'Hi' }

    expect(getIssues(overrides, { header: { 1: 'x'.repeat(55) } })).toMatchObject([{ code: 'headerTooLong' }])
  })

  it('counts an emoji as one character', () => {
    expect(getIssues({ bodyText: '{{1}}' }, { body: { 1: '💐'.repeat(1024) } })).toEqual([])
  })

  it('reports a copy code over 20 characters', () => {
    const overrides = { bodyText: 'Hi', buttons: [{ type: 'copy_code', text: 'Copy', hasParam: true }] }

    expect(getIssues(overrides, { buttons: { 0: 'x'.repeat(21) } })).toMatchObject([{ code: 'valueTooLong' }])
  })

  it.each([
    ['image', null, ['mediaRequired']],
    ['image', 'video/mp4', ['mediaType']],
    ['document', 'image/png', ['mediaType']],
    ['image', 'image/jpeg', []],
    ['video', 'video/quicktime', []],
    ['document', 'application/pdf', []]
  ])('checks header type %s against %s', (headerType, mime, expectedCodes) => {
    expect(getIssues({ headerType, bodyText: 'Hi' }, {}, mime).map((issue) => issue.code)).toEqual(expectedCodes)
  })
})

describe('renderTemplate', () => {
  it('fills the header and the body from their own values', () => {
    const template = createTemplate({ headerType: 'text', headerText: 'Order {{1}}' })

    const message = renderTemplate(template, createParameters({ header: { 1: '4512' }, body: { 1: 'Tom' } }))

    expect(message).toMatchObject({ body: 'Hi Tom', template: { headerText: 'Order 4512' } })
  })

  it('inserts values literally', () => {
    const template = createTemplate({ bodyText: '{{1}} and {{2}}' })

    expect(renderTemplate(template, createParameters({ body: { 1: '{{2}}', 2: '$&' } })).body).toBe('{{2}} and $&')
  })
})

describe('field context', () => {
  const template = createTemplate({ bodyText: 'Hi {{1}}, it is ready. Please collect it from *{{2}}*. {{3}}' })
  const fields = getTemplateTextFields(template)

  it('excerpts the text before each field within its sentence', () => {
    expect(fields.map((field) => getFieldExcerpt(template, field))).toEqual(['Hi …', 'collect it from …', null])
  })

  it('blanks only the given field', () => {
    expect(getFieldContext(template, fields[0])).toBe('Hi ___, it is ready. Please collect it from *{{2}}*. {{3}}')
  })
})

describe('findTemplateLanguage', () => {
  it.each([
    ['en', 'en'],
    ['en-GB', 'en'],
    ['fr', null],
    [null, null]
  ])('for chat language %s selects %s', (chatLanguage, expectedLanguage) => {
    expect(findTemplateLanguage([createTemplate()], chatLanguage)).toBe(expectedLanguage)
  })
})
