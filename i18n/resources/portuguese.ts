import accounts from '@/features/accounts/i18n/locales/pt-BR.json'
import activityLog from '@/features/activity-log/i18n/locales/pt-BR.json'
import ai from '@/features/ai/i18n/locales/pt-BR.json'
import automations from '@/features/automations/i18n/locales/pt-BR.json'
import businessProfile from '@/features/business-profile/i18n/locales/pt-BR.json'
import chatSearch from '@/features/chat-search/i18n/locales/pt-BR.json'
import chats from '@/features/chats/i18n/locales/pt-BR.json'
import composer from '@/features/composer/i18n/locales/pt-BR.json'
import connection from '@/features/connection/i18n/locales/pt-BR.json'
import contactDirectory from '@/features/contact-directory/i18n/locales/pt-BR.json'
import contacts from '@/features/contacts/i18n/locales/pt-BR.json'
import conversation from '@/features/conversation/i18n/locales/pt-BR.json'
import forward from '@/features/forward/i18n/locales/pt-BR.json'
import inbox from '@/features/inbox/i18n/locales/pt-BR.json'
import insights from '@/features/insights/i18n/locales/pt-BR.json'
import media from '@/features/media/i18n/locales/pt-BR.json'
import messages from '@/features/messages/i18n/locales/pt-BR.json'
import notifications from '@/features/notifications/i18n/locales/pt-BR.json'
import outbox from '@/features/outbox/i18n/locales/pt-BR.json'
import queue from '@/features/queue/i18n/locales/pt-BR.json'
import reminders from '@/features/reminders/i18n/locales/pt-BR.json'
import savedReplies from '@/features/saved-replies/i18n/locales/pt-BR.json'
import search from '@/features/search/i18n/locales/pt-BR.json'
import settings from '@/features/settings/i18n/locales/pt-BR.json'
import team from '@/features/team/i18n/locales/pt-BR.json'
import templates from '@/features/templates/i18n/locales/pt-BR.json'

import errors from '../errors/pt-BR.json'
import common from '../locales/pt-BR.json'

export const portugueseResources = {
  common,
  errors,
  accounts,
  'activity-log': activityLog,
  ai,
  automations,
  'business-profile': businessProfile,
  'chat-search': chatSearch,
  chats,
  composer,
  connection,
  'contact-directory': contactDirectory,
  contacts,
  conversation,
  forward,
  inbox,
  insights,
  media,
  messages,
  notifications,
  outbox,
  queue,
  reminders,
  'saved-replies': savedReplies,
  search,
  settings,
  team,
  templates
}
