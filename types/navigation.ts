import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParamList = {
  Chats: undefined
  Search: undefined
  Contacts: undefined
  More: undefined
}

/** An existing chat, or a contact who has none yet. */
type TemplateTarget = { chatId: string; contactId?: undefined } | { chatId?: undefined; contactId: string }

/** One of the contacts that a message holds. */
export interface SharedCardParams {
  chatId: string
  messageId: string
  cardIndex: number
}

/** Params hold IDs only; a screen reads its records from the active account. */
export type RootStackParamList = {
  Welcome: undefined
  Reconnect: undefined
  Paused: undefined
  Scanner: undefined
  ManualPairing: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Chat: { chatId: string; messageId?: string; isSearching?: boolean }
  ChatContent: { chatId: string }
  Forward: { chatId: string; messageId: string }
  TemplatePicker: TemplateTarget
  TemplateRecipient: { templateId: string }
  TemplateForm: TemplateTarget & { templateId: string }
  ContactDetail: { contactId: string }
  ContactForm: { contactId?: string; sharedCard?: SharedCardParams }
  ContactNote: { contactId: string }
  Reminders: undefined
  ReminderForm: { reminderId?: string; chatId?: string; messageId?: string }
  MediaLibrary: undefined
  SavedReplies: undefined
  SavedReplyForm: { savedReplyId?: string }
  Team: undefined
  AssigneeChats: { assigneeId: string | null }
  Insights: undefined
  Automations: undefined
  AutomationForm: { automationId?: string }
  ActivityLog: undefined
  BusinessProfile: undefined
  Accounts: undefined
  Settings: undefined
  NotificationSettings: { accountId: string }
  Connection: { accountId: string }
  Privacy: undefined
}

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this merged interface.
    interface RootParamList extends RootStackParamList {}
  }
}
