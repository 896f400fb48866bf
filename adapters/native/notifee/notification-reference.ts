import type { Notification } from '@notifee/react-native'
import * as z from 'zod'

import { createNullableSchema, idSchema } from '@/lib/schemas'

import { NOTIFICATION_KINDS, type NotificationReference } from '../../notifier'

const notificationDataSchema = z.object({
  threadId: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  accountId: idSchema,
  chatId: createNullableSchema(idSchema),
  sourceId: idSchema,
  timestampMs: z.coerce.number()
})

/** Encodes a reference as notifee's `data`, whose values must be strings. */
export function createNotificationData(reference: NotificationReference): Record<string, string> {
  const { threadId, kind, accountId, chatId, sourceId, timestampMs } = reference
  return { threadId, kind, accountId, sourceId, timestampMs: String(timestampMs), ...(chatId !== null && { chatId }) }
}

/** Returns null for a notification without a reference, such as the connection service's. */
export function parseReference(notification: Notification | undefined): NotificationReference | null {
  return notificationDataSchema.safeParse(notification?.data).data ?? null
}

export function findNotificationIds(
  entries: { notification: Notification }[],
  predicate: (reference: NotificationReference) => boolean
): string[] {
  return entries.flatMap(({ notification }) => {
    const reference = parseReference(notification)
    return notification.id && reference && predicate(reference) ? [notification.id] : []
  })
}
