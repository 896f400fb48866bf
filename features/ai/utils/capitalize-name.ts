import { hasUppercaseLetter } from '@/lib/text/letters'

/** Gives title case to a name typed without it. A name with deliberate capitals, such as "Ana de la Cruz", is kept. */
export function capitalizeName(name: string): string {
  const hasDeliberateCapitals = hasUppercaseLetter(name.slice(1)) && name !== name.toUpperCase()
  if (hasDeliberateCapitals) return name
  return name.toLowerCase().replace(/(?:^|[ '-])[^ '-]/gu, (wordStart) => wordStart.toUpperCase())
}
