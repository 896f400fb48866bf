import { readFileSync } from 'node:fs'
import path from 'node:path'

import { createInstance } from 'i18next'

const REPOSITORY_ROOT = path.join(__dirname, '../../..')

/** Returns the app's text for a key such as `accounts:scanner.title`. A key without a namespace is in `common`. */
export type GetText = (key: string, values?: Record<string, unknown>) => string

function readNamespace(language: string, namespace: string): object {
  const directory = namespace === 'common' ? '.' : `features/${namespace}`
  return JSON.parse(readFileSync(path.join(REPOSITORY_ROOT, directory, `i18n/locales/${language}.json`), 'utf8'))
}

export async function createTextLookup(language: string): Promise<GetText> {
  const i18n = createInstance({ lng: language, defaultNS: 'common', interpolation: { escapeValue: false } })
  await i18n.init()

  return (key, values) => {
    const namespace = key.includes(':') ? key.slice(0, key.indexOf(':')) : 'common'
    i18n.addResourceBundle(language, namespace, readNamespace(language, namespace))
    if (!i18n.exists(key, values)) throw new Error(`Missing text: key=${key}, language=${language}`)
    return i18n.t(key, { ...values, defaultValue: key })
  }
}
