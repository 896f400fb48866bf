/** Gives title case to a name typed without it. A name with deliberate capitals, such as "Ana de la Cruz", is kept. */
export function capitalizeName(name: string): string {
  const hasDeliberateCapitals = /\p{Lu}/u.test(name.slice(1)) && name !== name.toUpperCase()
  if (hasDeliberateCapitals) return name
  return name.toLowerCase().replace(/(?:^|[ '-])\p{L}/gu, (wordStart) => wordStart.toUpperCase())
}
