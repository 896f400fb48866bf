import { screen } from '@testing-library/react-native'

import { openChatWithAi } from '../helpers/ai'

const ARABIC_TEXT = 'هل لديكم ورد أبيض؟'

it('shows the AI bar on a supported device', async () => {
  await openChatWithAi()

  expect(await screen.findByLabelText('AI tools')).toBeOnTheScreen()
})

it('has no AI bar or entity chips on an unsupported device', async () => {
  await openChatWithAi({ body: 'order 4512 on Friday', tools: { getAvailability: async () => 'unsupportedDevice' } })

  expect(screen.queryByLabelText(/^(AI tools|Date: |Order number: )/)).toBeNull()
})

it.each([
  ['the site says so', 'ar'],
  ['only its messages show it', null]
])('has no AI bar in an Arabic chat when %s', async (_description, language) => {
  await openChatWithAi({ body: ARABIC_TEXT, language })

  expect(screen.queryByLabelText('AI tools')).toBeNull()
})
