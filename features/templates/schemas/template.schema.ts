import * as z from 'zod'

import { createNullableSchema, idSchema } from '@/lib/schemas'

const templateButtonSchema = z.object({
  type: z.enum(['quick_reply', 'url', 'phone', 'copy_code']).catch('quick_reply'),
  text: z.string(),
  hasParam: z.boolean().default(false),
  url: createNullableSchema(z.string())
})
export type TemplateButton = z.infer<typeof templateButtonSchema>

export const templateSchema = z.object({
  id: idSchema,
  name: z.string(),
  language: z.string(),
  category: z.string(),
  status: z.enum(['approved', 'pending', 'rejected']).catch('pending'),
  headerType: z.enum(['none', 'text', 'image', 'video', 'document']),
  headerText: createNullableSchema(z.string()),
  bodyText: z.string(),
  footerText: createNullableSchema(z.string()),
  variableCount: z.number(),
  buttons: z.array(templateButtonSchema).default([])
})
export type Template = z.infer<typeof templateSchema>

const parameterValuesSchema = z.record(z.string(), z.string()).default({})

/** The `template` of a send request. `header` and `body` are keyed by placeholder name, `buttons` by button index. */
export const templateParametersSchema = z.object({
  templateId: idSchema,
  header: parameterValuesSchema,
  body: parameterValuesSchema,
  buttons: parameterValuesSchema
})
export type TemplateParameters = z.infer<typeof templateParametersSchema>

/** The `template` of a message. The filled body is the message's `body`, and header media is its `media`. */
export const renderedTemplateSchema = z.object({
  name: createNullableSchema(z.string()),
  headerText: createNullableSchema(z.string()),
  footerText: createNullableSchema(z.string()),
  buttons: z.array(templateButtonSchema).default([]),
  /** Lets the app send the template again after a delivery failure. */
  parameters: createNullableSchema(templateParametersSchema)
})
export type RenderedTemplate = z.infer<typeof renderedTemplateSchema>
