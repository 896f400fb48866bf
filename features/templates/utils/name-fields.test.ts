import { createInitialFormValues } from '../schemas/template-form.schema'

function getInitialTexts(bodyText, contactName) {
  const template = { category: 'utility', headerType: 'none', bodyText, buttons: [] }
  return Object.values(createInitialFormValues(template, contactName).texts)
}

it.each([
  ['Hi {{1}}, your flowers arrive {{2}}.', ['Amal', '']],
  ['Order {{1}} is ready. Good morning, *{{2}}*', ['', 'Amal']],
  ['¡Hola {{nombre}}!', ['Amal']],
  ['Olá, {{1}}!', ['Amal']],
  ['مرحبًا {{1}}، طلبك جاهز', ['Amal']],
  ['{{first_name}}, take {{discount}} off', ['Amal', '']],
  ['Booked for {{customer_name}}', ['Dr. Amal Khan']],
  ['Hi {{company}}, this is {{name}} about {{product_name}}', ['', '', '']],
  ['Your sushi {{1}} is ready. Thanks, {{2}}', ['', '']],
  ['Hello! {{1}} is your code', ['']]
])('starts %j with the values %j', (bodyText, expectedTexts) => {
  expect(getInitialTexts(bodyText, 'Dr. Amal Khan')).toEqual(expectedTexts)
})

it.each([null, '🌸', '+1 202 555 0142'])('leaves the field empty for the contact name %j', (contactName) => {
  expect(getInitialTexts('Hi {{1}}', contactName)).toEqual([''])
})
