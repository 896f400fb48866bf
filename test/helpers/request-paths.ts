/** Returns a function that lists the paths that the active account has requested since this call. */
export function recordRequestPaths(app) {
  const request = jest.spyOn(app.getSession().client, 'request')
  return () => request.mock.calls.map(([{ path }]) => path)
}
