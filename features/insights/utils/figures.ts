import type { Figure } from '@/adapters/local-ai'

/** Joins `figures` into one screen-reader label. */
export function describeFigures(figures: Figure[]): string {
  return figures.map(({ label, value }) => `${label}: ${value}.`).join(' ')
}
