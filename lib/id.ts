import { nanoid } from 'nanoid/non-secure'

/** Returns a unique ID that matches `[\w-]+`. It is not a secret. */
export function createId(): string {
  return nanoid()
}
