import { waitUntil } from '../../helpers/wait-until'
import { flattenView, type NativeView, type ViewTree } from './view-tree'

const BIDI_CONTROL_PATTERN = /\p{Bidi_Control}/gu

export type PhoneDriver = ReturnType<typeof createPhoneDriver>

function getText(view: NativeView) {
  if (view.type !== 'RCTText') return undefined
  const fragments = flattenView(view).map(({ props }) => props.text)
  return fragments.join('').replace(BIDI_CONTROL_PATTERN, '')
}

function getLabel(view: NativeView) {
  return view.props.accessibilityLabel
}

function getInputLabel(view: NativeView) {
  return view.type.includes('TextInput') ? getLabel(view) : undefined
}

/** Finds native views by their text or accessibility label, and sends them the events of a touch or a keyboard. */
export function createPhoneDriver(viewTree: ViewTree) {
  function listViews(containerTestId?: string) {
    const views = viewTree.listViews()
    if (containerTestId === undefined) return views
    return views.filter(({ props }) => props.testID === containerTestId).flatMap(flattenView)
  }

  /** Waits for a match and returns the last one, which belongs to the topmost screen. */
  function findView(getName: (view: NativeView) => unknown, name: string, containerTestId?: string) {
    return waitUntil(() => {
      const views = listViews(containerTestId)
      const view = views.findLast((candidate) => getName(candidate) === name)
      if (!view)
        throw new Error(`Expected a view named "${name}", found: ${views.map(getName).filter(Boolean).join(' | ')}`)
      return view
    })
  }

  let pressCount = 0

  function pressView(view: NativeView) {
    // Every touch has the same position, so the events are a second apart to be no double tap.
    pressCount += 1
    const timeStamp = performance.now() + pressCount * 1000
    const touch = { identifier: 0, target: view.tag, pageX: 0, pageY: 0, timestamp: timeStamp, timeStamp }
    viewTree.dispatchEvent(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] })
    viewTree.dispatchEvent(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] })
  }

  return {
    findByText: (text: string, containerTestId?: string) => findView(getText, text, containerTestId),
    findByLabel: (label: string, containerTestId?: string) => findView(getLabel, label, containerTestId),
    pressText: async (text: string) => pressView(await findView(getText, text)),
    pressLabel: async (label: string) => pressView(await findView(getLabel, label)),
    async fillInput(label: string, text: string) {
      const input = await findView(getInputLabel, label)
      viewTree.dispatchEvent(input, 'topChange', { text, eventCount: Number(input.props.mostRecentEventCount) + 1 })
    }
  }
}
