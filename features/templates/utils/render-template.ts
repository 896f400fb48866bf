import type { RenderedTemplate, Template, TemplateButton, TemplateParameters } from '../schemas/template.schema'
import { encodeLinkValue } from './button-link'
import { fillPlaceholders, getPlaceholderValue, splitPlaceholders } from './placeholders'

export function renderButton(button: TemplateButton, value: string): TemplateButton {
  if (!button.url || value === '') return button
  const urlParts = splitPlaceholders(button.url).map((segment) =>
    segment.placeholderName === null ? segment.text : encodeLinkValue(value)
  )
  return { ...button, url: urlParts.join('') }
}

/** Returns the `body` and `template` fields of the message. A placeholder without a value stays as `{{name}}`. */
export function renderTemplate(
  template: Template,
  parameters: TemplateParameters
): { body: string; template: RenderedTemplate } {
  const headerText = template.headerType === 'text' ? template.headerText : null
  return {
    body: fillPlaceholders(template.bodyText, parameters.body),
    template: {
      name: template.name,
      headerText: headerText && fillPlaceholders(headerText, parameters.header),
      footerText: template.footerText,
      buttons: template.buttons.map((button, index) =>
        renderButton(button, getPlaceholderValue(parameters.buttons, `${index}`))
      ),
      parameters
    }
  }
}
