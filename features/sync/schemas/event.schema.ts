import * as z from 'zod'

import { teamMemberSchema } from '@/features/accounts/schemas/team.schema'
import { chatSchema } from '@/features/chats/schemas/chat.schema'
import { messageSchema } from '@/features/messages/schemas/message.schema'
import { idSchema } from '@/lib/schemas'

export const newMessageEventSchema = z.object({ message: messageSchema, chat: chatSchema })
export const chatUpdatedEventSchema = z.object({ chat: chatSchema })
export const typingEventSchema = z.object({ chatId: idSchema, userId: idSchema })
export const teamUpdatedEventSchema = z.object({ member: teamMemberSchema })
