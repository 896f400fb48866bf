import { writeFileSync } from 'node:fs'

import { createOpenApiDocument, OPENAPI_PATH } from '../contract/openapi'

writeFileSync(OPENAPI_PATH, JSON.stringify(createOpenApiDocument()))
