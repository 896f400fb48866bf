import { fireEvent, render, screen } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'
import { Linking } from 'react-native'

import { FormattedText } from './formatted-text'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }))

it('shows text between asterisks in bold', () => {
  render(<FormattedText text='*Sale* today' />)

  expect(screen.getByText('Sale')).toHaveStyle({ fontWeight: '700' })
})

it('opens a link in the in-app browser', () => {
  render(<FormattedText text='See https://shop.example/a_b_c.' />)

  fireEvent.press(screen.getByRole('link'))

  expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.example/a_b_c')
})

it.each([
  ['+1 202 555 0177', 'tel:+12025550177'],
  ['maya@example.com', 'mailto:maya@example.com']
])('passes %s to the system', (text, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  render(<FormattedText text={text} />)

  fireEvent.press(screen.getByRole('link'))

  expect(openUrl).toHaveBeenCalledWith(url)
})

it('shows a bullet for each list item', () => {
  render(<FormattedText text={'Please add:\n- Roses\n- Ferns'} />)

  expect(screen.getAllByText('•')).toHaveLength(2)
})

it('aligns Arabic text to the right and shows its tab as a space', () => {
  render(<FormattedText text={'مرحبا\tبكم'} />)

  const element = screen.getByText('مرحبا بكم', { normalizer: (text) => text })
  expect(element).toHaveStyle({ writingDirection: 'rtl' })
  expect(element).toHaveProp('className', expect.stringContaining('text-right'))
})
