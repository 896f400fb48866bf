export interface LayoutDirection {
  /** The direction in effect now. */
  isRtl(): boolean
  /** On a phone this takes effect only after `restartApp` or at the next launch. */
  setRtl(isRtl: boolean): void
  restartApp(): Promise<void>
}
