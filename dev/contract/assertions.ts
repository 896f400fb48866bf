import { hasPermission, type Permission, type Role } from '@/lib/permissions'

const MAX_VALUE_LENGTH = 60

export type CheckStatus = 'pass' | 'fail' | 'warn' | 'skip'

/** Ends a check with a status other than `pass`. */
export class CheckError extends Error {
  readonly status: CheckStatus

  constructor(status: CheckStatus, message: string) {
    super(message)
    this.status = status
  }
}

export interface Violation {
  field: string
  received: unknown
  /** An instruction for the plugin's author. */
  fix: string
  /** Gives a warning instead of a failure. */
  isOptional?: boolean
}

export function createViolationError({ field, received, fix, isOptional }: Violation): CheckError {
  const value = JSON.stringify(received)?.slice(0, MAX_VALUE_LENGTH) ?? 'nothing'
  return new CheckError(isOptional ? 'warn' : 'fail', `${field}: received ${value}. Fix: ${fix}`)
}

export function assertRule(isSatisfied: boolean, violation: Violation): void {
  if (!isSatisfied) throw createViolationError(violation)
}

/** Returns `record`, or skips the check if the site has none. */
export function requireSample<Sample>(record: Sample | null | undefined, description: string): Sample {
  if (record === null || record === undefined) throw new CheckError('skip', `The site has no ${description}.`)
  return record
}

/** Skips the check if the paired user lacks `permission`. */
export function requirePermission({ role }: { role: Role }, permission: Permission | undefined): void {
  if (permission && !hasPermission(role, permission)) {
    throw new CheckError('skip', `Role ${role} lacks the permission ${permission}. Pair as an Admin.`)
  }
}
