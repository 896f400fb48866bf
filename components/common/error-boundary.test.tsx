import { fireEvent, render, screen } from '@testing-library/react-native'

import { subscribeToRenderErrors } from '@/lib/render-errors'
import { allowConsoleOutput } from '@/test/helpers/console-output'

import { Text } from '../ui/text'
import { ErrorBoundary } from './error-boundary'

function Content({ shouldThrow }: { shouldThrow: boolean }) {
  if (shouldThrow) throw new Error('Render failed')
  return <Text>Content</Text>
}

beforeEach(() => allowConsoleOutput(/Render failed/))

it('shows an error state in place of content that fails to render', async () => {
  render(<Content shouldThrow />, { wrapper: ErrorBoundary })

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen()
})

it('reports the error that it catches', async () => {
  const listener = jest.fn()
  const unsubscribe = subscribeToRenderErrors(listener)

  render(<Content shouldThrow />, { wrapper: ErrorBoundary })
  await screen.findByText('Something went wrong')
  unsubscribe()

  expect(listener).toHaveBeenCalledWith(new Error('Render failed'))
})

it('renders the content again on Retry', async () => {
  render(<Content shouldThrow />, { wrapper: ErrorBoundary })
  screen.rerender(<Content shouldThrow={false} />)

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }))

  expect(screen.getByText('Content')).toBeOnTheScreen()
})
