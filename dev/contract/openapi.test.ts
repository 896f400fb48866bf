import { readFileSync } from 'node:fs'

import { FLORIST } from '../site/fixtures/florist'
import { createSiteRouter } from '../site/routes/site-router'
import { ROUTES } from './endpoints'
import { createOpenApiDocument, OPENAPI_PATH } from './openapi'

/** Skips the control calls, whose routers are the only ones that are mounted under a path. */
function listRoutes(router) {
  return router.stack.flatMap(({ route, handle, slash: isMountedAtRoot }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
    return handle.stack && isMountedAtRoot ? listRoutes(handle) : []
  })
}

it('matches docs/openapi.json, which `npm run build:openapi` rewrites', () => {
  expect(JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'))).toEqual(createOpenApiDocument())
})

it("has exactly the stand-in's routes in the endpoint table", () => {
  expect(new Set(ROUTES)).toEqual(new Set(listRoutes(createSiteRouter({ fixture: FLORIST }))))
})
