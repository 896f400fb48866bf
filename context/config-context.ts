import { createRequiredContext } from '@/lib/ui/required-context'
import type { AppConfig } from '@/types/app-config'

export const [ConfigContext, useAppConfig] = createRequiredContext<AppConfig>('Config')
