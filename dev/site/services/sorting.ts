export interface Identified {
  id: string
}

/** Items with the same key are ordered by ID. */
export interface SortOrder<Item> {
  getKey: (item: Item) => string
  isDescending: boolean
}

export interface SortPosition {
  key: string
  id: string
}

export function getSortPosition<Item extends Identified>(item: Item, order: SortOrder<Item>): SortPosition {
  return { key: order.getKey(item), id: item.id }
}

function compareStrings(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}

function compareToPosition<Item extends Identified>(
  item: Item,
  position: SortPosition,
  order: SortOrder<Item>
): number {
  const result = compareStrings(order.getKey(item), position.key) || compareStrings(item.id, position.id)
  return order.isDescending ? -result : result
}

export function isAfterPosition<Item extends Identified>(
  item: Item,
  position: SortPosition,
  order: SortOrder<Item>
): boolean {
  return compareToPosition(item, position, order) > 0
}

/** Sorts `items` in place. */
export function sortItems<Item extends Identified>(items: Item[], order: SortOrder<Item>): Item[] {
  return items.sort((first, second) => compareToPosition(first, getSortPosition(second, order), order))
}

/** Returns the index of the first item after `position`, or the length if there is none, by binary search. */
export function findIndexAfter<Item extends Identified>(
  sortedItems: Item[],
  position: SortPosition,
  order: SortOrder<Item>
): number {
  let lowIndex = 0
  let highIndex = sortedItems.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if (isAfterPosition(sortedItems[middleIndex] as Item, position, order)) highIndex = middleIndex
    else lowIndex = middleIndex + 1
  }
  return lowIndex
}

export function insertItem<Item extends Identified>(sortedItems: Item[], item: Item, order: SortOrder<Item>): void {
  sortedItems.splice(findIndexAfter(sortedItems, getSortPosition(item, order), order), 0, item)
}
