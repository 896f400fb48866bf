const OPENING_HOURS_PATTERN = /^(\d\d):(\d\d)-(\d\d):(\d\d)$/

/** Only the hours and minutes of each date are meaningful. */
export interface OpeningHours {
  opensAt: Date
  closesAt: Date
}

/** Uses a fixed day, because a daylight-saving change could shift the time on the current one. */
function createTime(hours: number, minutes: number): Date {
  return new Date(2000, 0, 1, hours, minutes)
}

function serializeTime(time: Date): string {
  return [time.getHours(), time.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':')
}

export const DEFAULT_OPENING_HOURS: OpeningHours = { opensAt: createTime(9, 0), closesAt: createTime(18, 0) }

/** Parses `09:00-18:00`; returns null for any other format. */
export function parseOpeningHours(text: string): OpeningHours | null {
  const match = OPENING_HOURS_PATTERN.exec(text)
  if (!match) return null
  return {
    opensAt: createTime(Number(match[1]), Number(match[2])),
    closesAt: createTime(Number(match[3]), Number(match[4]))
  }
}

export function serializeOpeningHours({ opensAt, closesAt }: OpeningHours): string {
  return `${serializeTime(opensAt)}-${serializeTime(closesAt)}`
}
