import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { installFakeClock } from '../helpers/fake-clock'
import { pressButton, renderApp } from '../helpers/render-app'

beforeEach(() => {
  installFakeClock()
  // At local noon, the rest of the day is long enough to choose a time in it.
  jest.setSystemTime(new Date(2026, 4, 4, 12))
})

it('lists a chat under Due today once it has a follow-up for today', async () => {
  await renderApp()

  fireEvent(await screen.findByText('Maya Collins'), 'longPress')
  await pressButton('Follow up')
  await pressButton('In 1 hour')
  await screen.findByText(/^Follow-up set/)

  await waitFor(() => {
    const dueRows = screen.getAllByTestId('due-today-row')
    expect(dueRows.filter((row) => within(row).queryByText('Maya Collins'))).toHaveLength(1)
  })
})
