export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 }
const ROW_FRAME = { ...WINDOW_FRAME, height: 60 }
const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 }

type Props = Record<string, unknown>

export interface NativeView {
  tag: number
  type: string
  props: Props
  children: NativeView[]
  /** React's reference to the view, which is the target of its events. */
  instanceHandle: unknown
}

export type ViewTree = ReturnType<typeof createViewTree>

/** Returns `view` and its descendants, without the hidden ones. */
export function flattenView(view: NativeView): NativeView[] {
  if (view.props.opacity === 0 || view.props.display === 'none') return []
  return [view, ...view.children.flatMap(flattenView)]
}

/** Replaces layout, so that lists render rows: a view that grows fills the window, and any other is one row high. */
function getFrame({ props }: NativeView) {
  return props.flex || props.flexGrow ? WINDOW_FRAME : ROW_FRAME
}

function getRectangle(view: NativeView) {
  const { x, y, width, height } = getFrame(view)
  return [x, y, width, height]
}

/** Worklets pass a view by reference only if, like a native object, it answers every `in` check with true. */
function createHostView(view: NativeView) {
  return new Proxy(view, { has: () => true })
}

function cloneView(view: NativeView, changedProps: Props, children: NativeView[]) {
  return createHostView({ ...view, props: { ...view.props, ...changedProps }, children })
}

/**
 * Replaces Fabric, React Native's renderer, and keeps the views that React commits to it. `copyToBundle` recreates a
 * value in the bundle's context, because worklets refuse objects from another one.
 */
export function createViewTree(copyToBundle: <Value>(value: Value) => Value) {
  let rootViews: NativeView[] = []
  let eventHandler

  function dispatchEvent(view: NativeView, eventName: string, payload: object) {
    eventHandler(view.instanceHandle, eventName, copyToBundle({ target: view.tag, ...payload }))
  }

  function dispatchMountEvents(view: NativeView) {
    if (view.props.onLayout) dispatchEvent(view, 'topLayout', { layout: getFrame(view) })
    // SafeAreaProvider renders no children before this event.
    if (view.type === 'RNCSafeAreaProvider') {
      dispatchEvent(view, 'topInsetsChange', { frame: WINDOW_FRAME, insets: SAFE_AREA_INSETS })
    }
  }

  const measurements = {
    measure: (view, onSuccess) => onSuccess(...getRectangle(view), 0, 0),
    measureInWindow: (view, onSuccess) => onSuccess(...getRectangle(view)),
    measureLayout: (view, ancestor, onFailure, onSuccess) => onSuccess(...getRectangle(view)),
    getBoundingClientRect: getRectangle
  }

  const uiManager = {
    ...measurements,
    registerEventHandler: (handler) => (eventHandler = handler),
    createNode(tag, type, rootTag, props, instanceHandle) {
      const view = createHostView({ tag, type, props: { ...props }, children: [], instanceHandle })
      setImmediate(dispatchMountEvents, view)
      return view
    },
    cloneNodeWithNewProps: (view, props) => cloneView(view, props, [...view.children]),
    cloneNodeWithNewChildren: (view) => cloneView(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => cloneView(view, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views, child) => views.push(child),
    completeRoot: (rootTag, views) => (rootViews = views)
  }

  return { uiManager, measurements, dispatchEvent, listViews: () => rootViews.flatMap(flattenView) }
}
