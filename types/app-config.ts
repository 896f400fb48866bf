import type { CreateAxiosDefaults } from 'axios'

export interface AppConfig {
  /** Whether a site address may use `http:`. Only development entries set it. */
  isHttpAllowed: boolean
  /** The axios adapter that can refuse redirects in this runtime. */
  httpOptions: Pick<CreateAxiosDefaults, 'adapter'>
  /** The Privacy screen links to this address if it is set. */
  privacyPolicyUrl?: string
}
