import { type ClassValue, clsx } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

import { FONT_SIZES } from '@/constants/typography'

const mergeTailwindClasses = extendTailwindMerge({
  extend: { classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] } }
})

const HORIZONTAL_SPACING_PATTERN = /(-?\b[pm])x-(\S+)/g

/**
 * Rewrites `px-4` as `ps-4 pe-4`, and `mx-4` likewise. `px-4` sets the left and right padding, which React Native copies
 * over the start and end padding in right-to-left layouts, so a later `ps-1` could not override it.
 */
function expandHorizontalSpacing(className: string): string {
  return className.replace(HORIZONTAL_SPACING_PATTERN, '$1s-$2 $1e-$2')
}

/** Joins conditional class names; of two classes that set the same property, the later one is kept. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(expandHorizontalSpacing(clsx(classNames)))
}
