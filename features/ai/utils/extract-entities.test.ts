import { format } from 'date-fns/format'

import { extractEntities } from './extract-entities'

/** A Tuesday afternoon in the device's time zone. */
const SENT_AT = new Date(2027, 4, 11, 15, 0)

function extractOfType(type, text, options = {}) {
  return extractEntities({ text, sentAt: SENT_AT, language: 'en', ...options }).filter((entity) => entity.type === type)
}

function extractTexts(type, text, previousText = null) {
  return extractOfType(type, text, { previousText }).map((entity) => entity.text)
}

it('returns entities in reading order', () => {
  const text = 'Add it to order 4512 on Friday, please. Name is Maya Collins.'

  expect(extractEntities({ text, sentAt: SENT_AT.toISOString(), language: 'en' })).toEqual([
    { type: 'orderNumber', text: '4512' },
    { type: 'date', text: 'Friday', date: new Date(2027, 4, 14, 9, 0), hasTime: false },
    { type: 'name', text: 'Maya Collins' }
  ])
})

it('finds a date after 4,000 line breaks', () => {
  expect(extractTexts('date', `Hi${'\n'.repeat(4000)}Friday`)).toEqual(['Friday'])
})

it('ignores the sentence that crosses the length limit', () => {
  const text = 'Friday. '.padEnd(994, 'x') + ' June 25'

  expect(extractTexts('date', text)).toEqual(['Friday'])
})

it('returns one date for two phrases that mean the same time', () => {
  expect(extractTexts('date', 'Friday is fine. See you on May 14')).toEqual(['Friday'])
})

describe('order numbers', () => {
  it.each([
    ['Order #AB-1234 is late', 'AB-1234'],
    ['my order id is 112-1234567-1234567', '112-1234567-1234567'],
    ['order number is7005299', '7005299'],
    ['Order\u00a0no. 77', '77'],
    ['order 12 on Friday', '12'],
    ['order ４５１２', '4512'],
    ['any update on ORD-88213', 'ORD-88213'],
    ['55321 is my order number', '55321'],
    ['Where is *order 4512*?', '4512'],
    ['Any news on #4512?', '4512'],
    ['número de pedido: 88213', '88213'],
    ['commande n° 4512', '4512'],
    ['Bestellnummer 4512', '4512']
  ])('reads "%s" as %s', (text, expected) => {
    expect(extractTexts('orderNumber', text)).toEqual([expected])
  })

  it.each([
    ['What is your order number?', '88213407', ['88213407']],
    ['What’s the order number?', 'it’s 451', ['451']],
    ['Your username and order ID, please?', 'maya1985, 88213407', ['88213407']],
    ['What is your order number?', 'No idea, my phone is 2025550142', []],
    ['Your order number is 4512. How many?', '150', []],
    ['What is your phone number?', '2025550142', []]
  ])('after "%s" reads "%s" as %j', (previousText, text, expected) => {
    expect(extractTexts('orderNumber', text, previousText)).toEqual(expected)
  })

  it.each([
    'Can I order 12 roses?',
    'I want to order 1000 flyers',
    'My order is 20 minutes late',
    'The order was $1200',
    'Deliver to apt #204',
    `order ${'1'.repeat(70)}`,
    'https://shop.example/order/4512'
  ])('finds none in "%s"', (text) => {
    expect(extractTexts('orderNumber', text)).toEqual([])
  })
})

describe('names', () => {
  it.each([
    ['hi my name is maya collins and i need help', 'maya collins'],
    ['This is Elena Petrova', 'Elena Petrova'],
    ['hi this is maya', 'maya'],
    ['im sarah btw', 'sarah'],
    ['hola soy maría', 'maría'],
    ['my name is emma looking for roses', 'emma'],
    ['Can you confirm?\nThanks,\nJohn Smith', 'John Smith'],
    ['I’m April', 'April'],
    ['Will Smith here.', 'Will Smith'],
    ['Tom Becker is my name', 'Tom Becker'],
    ["Name: Anne-Marie O'Neil", "Anne-Marie O'Neil"],
    ['me llamo José de la Cruz', 'José de la Cruz'],
    ['meu nome é Ana Ribeiro', 'Ana Ribeiro'],
    ['je m’appelle Clara Dubois', 'Clara Dubois'],
    ['ich heiße Tom Becker', 'Tom Becker']
  ])('reads "%s" as %s', (text, expected) => {
    expect(extractTexts('name', text)).toEqual([expected])
  })

  it.each([
    ['priya nair', ['priya nair']],
    ['Sure, it’s Priya Nair', ['Priya Nair']],
    ['Priya Nair, account ID XK29QP', ['Priya Nair']],
    ['one moment please', []],
    ['why do you need it?', []],
    ['XK29QPLM', []]
  ])('after a request for the name reads "%s" as %j', (text, expected) => {
    expect(extractTexts('name', text, 'May I have your full name?')).toEqual(expected)
  })

  it.each([
    'I’m running late',
    'I’m Italian',
    'I am French-Canadian',
    'This is Ridiculous',
    'This is Amazing!',
    'this is total nonsense',
    'Thanks, Sam!',
    'it’s May 3rd',
    'Friday - Jan 22',
    'I’m Sam’s wife',
    'my username is maya',
    'my name is spelled wrong',
    'Garden Roses'
  ])('finds none in "%s"', (text) => {
    expect(extractTexts('name', text)).toEqual([])
  })
})

describe('dates', () => {
  it.each([
    ['en', 'order 12 on Friday', '2027-05-14 09:00'],
    ['en', 'Saturday at 3', '2027-05-15 15:00'],
    ['en', 'Saturday at 06:30', '2027-05-15 06:30'],
    ['en', 'tomorrow morning at 7', '2027-05-12 07:00'],
    ['en', 'Good morning! Saturday at 3?', '2027-05-15 15:00'],
    ['es', 'el viernes a las 7 de la mañana', '2027-05-14 07:00'],
    ['pt', 'sexta às 7 da manhã', '2027-05-14 07:00'],
    ['pt', 'amanhã às 3', '2027-05-12 15:00'],
    ['en', 'tmrw 10am', '2027-05-12 10:00'],
    ['en', 'tommorow at 5', '2027-05-12 17:00'],
    ['en', 'May 11', '2027-05-11 09:00'],
    ['en', 'on the 3rd', '2027-06-03 09:00'],
    ['en', 'in 3 days', '2027-05-14 09:00'],
    ['en', 'I ordered roses for Friday', '2027-05-14 09:00'],
    ['en_US', '6/7', '2027-06-07 09:00'],
    ['en_GB', '6/7', '2027-07-06 09:00'],
    ['es', 'mañana por la mañana', '2027-05-12 09:00'],
    ['es', 'pasado mañana', '2027-05-13 09:00'],
    ['pt_BR', 'dia 15 de maio', '2027-05-15 09:00'],
    ['fr', 'vendredi à 15h', '2027-05-14 15:00'],
    ['de', 'am Freitag um 15 Uhr', '2027-05-14 15:00'],
    [null, 'para el viernes', '2027-05-14 09:00']
  ])('in language %s resolves "%s" to %s', (language, text, expected) => {
    const dates = extractOfType('date', text, { language }).map(({ date }) => format(date, 'yyyy-MM-dd HH:mm'))

    expect(dates).toEqual([expected])
  })

  it.each([
    'I sat down',
    'sun cream',
    '1/2 kg',
    'good morning',
    'a second one',
    'I am April',
    'for 3 days',
    'How are you today?',
    'Happy Friday!',
    'have a good weekend',
    'it was supposed to come monday',
    'its her 30th!',
    'I ordered on Monday',
    'last Friday',
    'May 2'
  ])('finds none in "%s"', (text) => {
    expect(extractTexts('date', text)).toEqual([])
  })
})
