import { fireEvent, screen } from '@testing-library/react-native'

import { BYTES_PER_MEGABYTE } from '@/features/media/utils/media-type'

import { renderChatScreen } from '../helpers/chat-screen'
import { pressButton } from '../helpers/render-app'

it('refuses a video over the site’s upload limit and names that limit', async () => {
  const { site, adapters, getSession } = await renderChatScreen()
  await site.setUploadLimit(2 * BYTES_PER_MEGABYTE)
  await getSession().sync.synchronize()
  adapters.media.filePicker.selectFiles([{ mime: 'video/mp4', sizeBytes: 3 * BYTES_PER_MEGABYTE }])

  await pressButton('Attach')
  fireEvent.press((await screen.findAllByText('Video')).at(-1))

  expect(await screen.findByText('It’s 3 MB. Your site accepts files up to 2 MB.')).toBeOnTheScreen()
})
