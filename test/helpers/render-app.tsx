import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { millisecondsInHour } from 'date-fns/constants'

import { App } from '@/app/app'
import { hideActionToast } from '@/components/ui/toast'
import { MIN_TOAST_DURATIONS_MS } from '@/constants/toast'

import { registerCleanup } from './cleanup'
import { startServices, type StartOptions } from './services'

/** Real responses and socket events update the app at any moment, so React must not expect `act` around them. */
function disableActWarnings() {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  registerCleanup(() => Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true }))
}

/** On a slow machine, a toast could otherwise expire before the test presses its action. */
function extendActionToasts() {
  const duration = jest.replaceProperty(MIN_TOAST_DURATIONS_MS, 'action', millisecondsInHour)
  registerCleanup(() => {
    duration.restore()
    hideActionToast()
  })
}

/** Renders the whole app with fake adapters, against the site stand-in over real HTTP and Socket.IO. */
export async function renderApp(options: StartOptions = {}) {
  disableActWarnings()
  extendActionToasts()
  const { restartServices, ...app } = await startServices(options)
  render(<App services={app.getServices()} />)

  return {
    ...app,
    /** Closes the app as a user would and opens it again on the same storage. */
    async restartApp() {
      await app.flushCaches()
      screen.unmount()
      await restartServices()
      render(<App services={app.getServices()} />)
    }
  }
}

type TestElement = Parameters<typeof fireEvent.press>[0]

/** A list is transparent and ignores presses until it has reached its initial position. */
function isInPendingList({ props, parent }: TestElement): boolean {
  return (props.pointerEvents === 'none' && props.style?.opacity === 0) || (parent !== null && isInPendingList(parent))
}

/** Queries again after the wait, because a render can replace the element before the wait resolves. */
async function pressElement(getElement: () => TestElement) {
  await waitFor(() => expect(isInPendingList(getElement())).toBe(false))
  fireEvent.press(getElement())
}

export async function pressButton(name: string | RegExp) {
  await pressElement(() => screen.getByRole('button', { name, disabled: false }))
}

/** Presses the first element that shows `text`, such as the contact's name in a chat row. */
export async function pressText(text: string | RegExp) {
  await pressElement(() => screen.getAllByText(text)[0])
}

export async function typeInField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function openTab(name: 'Chats' | 'Search' | 'Contacts' | 'More') {
  // The tab bar comes after the screens, which may use the same label.
  const elements = await screen.findAllByLabelText(new RegExp(`^${name}(,|$)`))
  fireEvent.press(elements[elements.length - 1])
}
