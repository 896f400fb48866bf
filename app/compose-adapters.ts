import type { Adapters, DeviceAdapters } from '@/adapters/adapters'
import { createLocalAI } from '@/features/ai/tools/create-local-ai'
import { createSitePushGateway } from '@/features/notifications/push/site-push-gateway'

export function composeAdapters({ languageModel, ...deviceAdapters }: DeviceAdapters): Adapters {
  return { ...deviceAdapters, pushGateway: createSitePushGateway(), localAI: createLocalAI(languageModel) }
}
