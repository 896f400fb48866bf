import { StackActions, type NavigationContainerRef, type ParamListBase } from '@react-navigation/native'

import { createId } from '../id'

/**
 * Closes every screen above the first, so that a form with unsaved changes can ask before it is lost. The action carries
 * an ID, so `onClosed` runs only if this action is applied, and never when the user leaves that form later.
 * Returns a function that stops waiting for that.
 */
export function closeScreens(navigation: NavigationContainerRef<ParamListBase>, onClosed: () => void): () => void {
  const closeActionId = createId()
  const unsubscribe = navigation.addListener('state', ({ data }) => {
    const isApplied = data.state?.routes.some(
      ({ params = {} }) => 'closeActionId' in params && params.closeActionId === closeActionId
    )
    if (!isApplied) return
    unsubscribe()
    onClosed()
  })
  const firstRoute = navigation.getRootState()?.routes[0]
  if (firstRoute) navigation.dispatch(StackActions.popTo(firstRoute.name, { closeActionId }))
  return unsubscribe
}
