import { Fragment, type ReactElement } from 'react'

interface ScreenLayoutProps {
  route: { params?: object }
  children: ReactElement
}

/**
 * A screen `layout` that remounts the screen when its params change. A tap on a second row while a form is opening
 * replaces the form's params, and the form would otherwise keep the first row's values.
 */
export function renderKeyedByParams({ route, children }: ScreenLayoutProps): ReactElement {
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>
}
