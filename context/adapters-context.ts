import type { Adapters } from '@/adapters/adapters'
import { createRequiredContext } from '@/lib/ui/required-context'

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('Adapters')
