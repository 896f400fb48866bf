import { type ClassValue, clsx } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

import { FONT_SIZES } from '@/constants/typography'

const mergeTailwindClasses = extendTailwindMerge({
  extend: { classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] } }
})

/** Joins conditional class names; of two classes that set the same property, the later one is kept. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames))
}
