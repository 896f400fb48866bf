import type { Media } from '../schemas/media.schema'

/** Removes `item` from `selection`, or appends it, so the result is in the order of selection. */
export function toggleSelection(selection: Media[], item: Media): Media[] {
  const otherItems = selection.filter(({ id }) => id !== item.id)
  return otherItems.length < selection.length ? otherItems : [...selection, item]
}
