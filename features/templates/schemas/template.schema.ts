import * as z from 'zod'

import {
  booleanSchema,
  createArraySchema,
  createEnumSchema,
  createFallbackSchema,
  createNullableSchema,
  createRecordSchema,
  idSchema,
  numberSchema,
  stringSchema
} from '@/lib/schemas'

const templateButtonSchema = z.object({
  /** `otp` holds a one-time code. `spm` and `mpm` open a single product and several products. */
  type: createEnumSchema(['quick_reply', 'url', 'phone', 'copy_code', 'otp', 'catalog', 'flow', 'spm', 'mpm']).catch(
    'quick_reply'
  ),
  /** The platform supplies the label of a copy-code button itself. */
  text: createNullableSchema(z.string()),
  hasParam: booleanSchema.default(false),
  url: createNullableSchema(z.string())
})
export type TemplateButton = z.infer<typeof templateButtonSchema>

export const templateSchema = z.object({
  id: idSchema,
  name: z.string(),
  language: z.string(),
  category: z.string(),
  status: createEnumSchema(['approved', 'pending', 'rejected']).catch('pending'),
  headerType: createEnumSchema(['none', 'text', 'image', 'video', 'document', 'location', 'product', 'unknown']).catch(
    'unknown'
  ),
  headerText: createNullableSchema(z.string()),
  bodyText: z.string(),
  footerText: createNullableSchema(z.string()),
  variableCount: numberSchema,
  /** False if the template needs values that a send request cannot carry, such as cards or an offer's expiry. */
  isSendable: createFallbackSchema(booleanSchema, true),
  buttons: createArraySchema(templateButtonSchema).default([])
})
export type Template = z.infer<typeof templateSchema>

const parameterValuesSchema = createRecordSchema(stringSchema).default({})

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
  buttons: createArraySchema(templateButtonSchema).default([]),
  /** Lets the app send the template again after a delivery failure. */
  parameters: createNullableSchema(templateParametersSchema)
})
export type RenderedTemplate = z.infer<typeof renderedTemplateSchema>
