import { StackRouter, type StackRouterOptions } from '@react-navigation/native'

export interface SplitRouterOptions extends StackRouterOptions {
  isTabKey: (routeKey: string | undefined) => boolean
}

/**
 * A stack router in which a screen that is opened from a tab replaces the screens above the tabs. In a wide window the
 * tabs stay usable beside those screens, so each tap would otherwise add to the stack.
 */
export function createSplitRouter({ isTabKey, ...options }: SplitRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options)

  return {
    ...router,
    // Switching tab focuses the Tabs route, which would close the screens beside it without asking.
    getStateForRouteFocus: (state) => state,
    getStateForAction(state, action, config) {
      if (action.type !== 'NAVIGATE' || !isTabKey(action.source)) return router.getStateForAction(state, action, config)

      // The Chat route only receives new params, so a tap on the open chat's row keeps its scroll position.
      const isChatReused = action.payload.name === 'Chat' && state.routes[1]?.name === 'Chat'
      const index = isChatReused ? 1 : 0
      return router.getStateForAction({ ...state, index, routes: state.routes.slice(0, index + 1) }, action, config)
    }
  }
}
