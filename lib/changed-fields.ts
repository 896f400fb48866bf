/** Returns the fields of `edited` whose JSON values differ from those in `original`. */
export function getChangedFields<Fields extends object>(original: NoInfer<Fields>, edited: Fields): Partial<Fields> {
  const changes: Partial<Fields> = {}
  for (const name in edited) {
    if (JSON.stringify(edited[name]) !== JSON.stringify(original[name])) changes[name] = edited[name]
  }
  return changes
}

export function hasChangedFields<Fields extends object>(original: NoInfer<Fields>, edited: Fields): boolean {
  return Object.keys(getChangedFields(original, edited)).length > 0
}
