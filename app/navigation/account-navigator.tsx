import { useEffect, useState, type ReactElement } from 'react'

import { hideActionToast } from '@/components/ui/toast'
import { createRetainedStore, RetainedStateProvider } from '@/context/retained-state'
import { useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { AccountsScreen } from '@/features/accounts/screens/accounts-screen'
import { PausedScreen } from '@/features/accounts/screens/paused-screen'
import { ActivityLogScreen } from '@/features/activity-log/screens/activity-log-screen'
import { AutomationFormScreen } from '@/features/automations/screens/automation-form-screen'
import { AutomationsScreen } from '@/features/automations/screens/automations-screen'
import { BusinessProfileScreen } from '@/features/business-profile/screens/business-profile-screen'
import { ChatContentScreen } from '@/features/chat-search/screens/chat-content-screen'
import { ConnectionScreen } from '@/features/connection/screens/connection-screen'
import { ContactDetailScreen } from '@/features/contact-directory/screens/contact-detail-screen'
import { ContactFormScreen } from '@/features/contact-directory/screens/contact-form-screen'
import { ContactNoteScreen } from '@/features/contact-directory/screens/contact-note-screen'
import { ChatScreen } from '@/features/conversation/screens/chat-screen'
import { ForwardScreen } from '@/features/forward/screens/forward-screen'
import { InsightsScreen } from '@/features/insights/screens/insights-screen'
import { MediaLibraryScreen } from '@/features/media/screens/media-library-screen'
import { NotificationSettingsScreen } from '@/features/notifications/screens/notification-settings-screen'
import { useCloseNotices } from '@/features/queue/hooks/use-close-notices'
import { ReminderFormScreen } from '@/features/reminders/screens/reminder-form-screen'
import { RemindersScreen } from '@/features/reminders/screens/reminders-screen'
import { SavedRepliesScreen } from '@/features/saved-replies/screens/saved-replies-screen'
import { SavedReplyFormScreen } from '@/features/saved-replies/screens/saved-reply-form-screen'
import { PrivacyScreen } from '@/features/settings/screens/privacy-screen'
import { SettingsScreen } from '@/features/settings/screens/settings-screen'
import { AssigneeChatsScreen } from '@/features/team/screens/assignee-chats-screen'
import { TeamScreen } from '@/features/team/screens/team-screen'
import { TemplateFormScreen } from '@/features/template-form/screens/template-form-screen'
import { TemplatePickerScreen } from '@/features/template-form/screens/template-picker-screen'
import { TemplateRecipientScreen } from '@/features/template-form/screens/template-recipient-screen'
import { useCapability } from '@/hooks/use-capability'
import { hasPermission } from '@/lib/permissions'
import type { TabParamList } from '@/types/navigation'

import { useOfflinePrefetch } from '../use-offline-prefetch'
import { renderKeyedByParams } from './params-layout'
import { SelectedTabContext } from './split-stack/empty-pane'
import { PAIRING_SCREENS, Stack } from './stack'
import { TabNavigator } from './tab-navigator'
import { useStackOptions } from './use-stack-options'

/** For screens with horizontal drags of their own, which the full-width back swipe of iOS would take. */
const EDGE_BACK_SWIPE = { fullScreenGestureEnabled: false }

/** A screen that the role may not use is not registered, so it cannot be reached, and closes if the role changes. */
export function AccountNavigator(): ReactElement {
  const { role, pausedAt } = useActiveAccount()
  const hasChatSearch = useCapability('chat_search')
  const canEditNotes = useCapability('contact_details') && hasPermission(role, 'editContacts')
  const canViewTeam = useCapability('workload') && hasPermission(role, 'assignChats')
  const screenOptions = useStackOptions()
  // The tabs remount when they enter or leave the list pane, which clears their navigation state.
  const [tabName, setTabName] = useState<keyof TabParamList>('Chats')
  const [tabsStore] = useState(createRetainedStore)
  useOfflinePrefetch()
  useCloseNotices()
  // Over another account's screens, a toast's action would open that account's record with the same ID.
  useEffect(() => hideActionToast, [])

  return (
    <SelectedTabContext value={tabName}>
      <Stack.Navigator initialRouteName={pausedAt ? 'Paused' : 'Tabs'} screenOptions={screenOptions}>
        <Stack.Screen name='Tabs'>
          {() => (
            <RetainedStateProvider store={tabsStore}>
              <TabNavigator initialTabName={tabName} onTabFocus={setTabName} />
            </RetainedStateProvider>
          )}
        </Stack.Screen>
        <Stack.Screen name='Chat' component={ChatScreen} options={EDGE_BACK_SWIPE} />
        <Stack.Screen name='Forward' component={ForwardScreen} />
        <Stack.Screen name='ContactDetail' component={ContactDetailScreen} />
        <Stack.Screen name='Reminders' component={RemindersScreen} />
        <Stack.Screen name='SavedReplies' component={SavedRepliesScreen} />
        <Stack.Screen name='Accounts' component={AccountsScreen} />
        <Stack.Screen name='Settings' component={SettingsScreen} />
        <Stack.Screen name='NotificationSettings' component={NotificationSettingsScreen} />
        <Stack.Screen name='Connection' component={ConnectionScreen} />
        <Stack.Screen name='Privacy' component={PrivacyScreen} />
        {hasPermission(role, 'sendTemplates') && (
          <Stack.Screen name='TemplatePicker' component={TemplatePickerScreen} />
        )}
        {hasPermission(role, 'sendTemplates') && (
          <Stack.Screen name='TemplateRecipient' component={TemplateRecipientScreen} />
        )}
        {hasChatSearch && <Stack.Screen name='ChatContent' component={ChatContentScreen} />}
        {hasPermission(role, 'useMediaLibrary') && <Stack.Screen name='MediaLibrary' component={MediaLibraryScreen} />}
        {canViewTeam && <Stack.Screen name='Team' component={TeamScreen} />}
        {canViewTeam && <Stack.Screen name='AssigneeChats' component={AssigneeChatsScreen} options={EDGE_BACK_SWIPE} />}
        {hasPermission(role, 'viewInsights') && (
          <Stack.Screen name='Insights' component={InsightsScreen} options={EDGE_BACK_SWIPE} />
        )}
        {hasPermission(role, 'viewAutomations') && <Stack.Screen name='Automations' component={AutomationsScreen} />}
        {hasPermission(role, 'viewActivityLog') && <Stack.Screen name='ActivityLog' component={ActivityLogScreen} />}
        {hasPermission(role, 'editBusinessProfile') && (
          <Stack.Screen name='BusinessProfile' component={BusinessProfileScreen} />
        )}
        <Stack.Group screenLayout={renderKeyedByParams}>
          <Stack.Screen name='ReminderForm' component={ReminderFormScreen} />
          {hasPermission(role, 'sendTemplates') && <Stack.Screen name='TemplateForm' component={TemplateFormScreen} />}
          {hasPermission(role, 'editContacts') && <Stack.Screen name='ContactForm' component={ContactFormScreen} />}
          {canEditNotes && <Stack.Screen name='ContactNote' component={ContactNoteScreen} />}
          {hasPermission(role, 'editSavedReplies') && (
            <Stack.Screen name='SavedReplyForm' component={SavedReplyFormScreen} />
          )}
          {hasPermission(role, 'editAutomations') && (
            <Stack.Screen name='AutomationForm' component={AutomationFormScreen} />
          )}
        </Stack.Group>
        {pausedAt && (
          <Stack.Screen name='Paused' component={PausedScreen} options={{ animation: 'none', gestureEnabled: false }} />
        )}
        {PAIRING_SCREENS}
      </Stack.Navigator>
    </SelectedTabContext>
  )
}
