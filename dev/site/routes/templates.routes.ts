import { Router } from 'express'

import type { Template } from '@/features/templates/schemas/template.schema'

import { authorizeUser } from '../http/authorization'
import { paginateItems } from '../http/pagination'
import type { SortOrder } from '../services/sorting'
import type { Site } from '../site'

const TEMPLATE_ORDER: SortOrder<Template> = { getKey: (template) => template.name, isDescending: false }

export function createTemplatesRouter(site: Site): Router {
  return Router().get('/templates', (request, response) => {
    authorizeUser(site, request, 'sendTemplates')
    response.json(paginateItems(site.state.templates.values(), TEMPLATE_ORDER, request.query))
  })
}
