/** Returns the day of `date` as chrono-node's components, in which January is month 1. */
export function getDateComponents(date: Date): { year: number; month: number; day: number } {
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() }
}
