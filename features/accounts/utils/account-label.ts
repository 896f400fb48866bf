import type { Account } from '../schemas/account.schema'

/** U+2800 is the blank Braille pattern, which Unicode counts as a symbol. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2800]/gu

/** Labels that a reader cannot tell apart have the same key. */
function getLabelKey(label: string): string {
  return label.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim().toLowerCase()
}

export function isLabelVisible(label: string): boolean {
  return getLabelKey(label) !== ''
}

export function isLabelTaken(label: string, accounts: Account[]): boolean {
  return accounts.some((account) => getLabelKey(account.label) === getLabelKey(label))
}

/** Notifications name their account, so a label that is taken gets a number: "Bakery (2)". */
export function createUniqueLabel(name: string, accounts: Account[]): string {
  let label = name
  for (let suffix = 2; isLabelTaken(label, accounts); suffix += 1) label = `${name} (${suffix})`
  return label
}
