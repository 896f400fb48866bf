import type { CreateAxiosDefaults } from 'axios'

export interface AppConfig {
  /** Whether a site address may use `http:`. Only development entries set it. */
  isHttpAllowed: boolean
  /** The axios adapter that can refuse redirects in this runtime. */
  httpOptions: Pick<CreateAxiosDefaults, 'adapter'>
  /** Where the publisher hosts docs/privacy-policy.md. The Privacy screen links to it. */
  privacyPolicyUrl?: string
}
