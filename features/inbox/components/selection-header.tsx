import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { IconButton } from '@/components/ui/icon-button'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { AssignSheet } from '@/features/chats/components/assign-sheet'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { useAndroidBack } from '@/hooks/use-android-back'

import { useTriage } from '../hooks/use-triage'
import { useInbox } from '../store/inbox-store'
import type { TriageAction } from '../utils/triage'

/** Replaces the account switcher while chats are selected. */
export function SelectionHeader(): ReactElement {
  const { t } = useTranslation('inbox')
  const canAssign = usePermission('assignChats')
  const triageChats = useTriage()
  const selectedChatIds = useInbox((state) => state.selectedChatIds)
  const clearSelection = useInbox((state) => state.clearSelection)
  const selectedChats = useCachedChats().filter(({ id }) => selectedChatIds.includes(id))
  const [isAssignSheetOpen, setIsAssignSheetOpen] = useState(false)
  useAndroidBack(clearSelection, useIsFocused())

  function applyAction(action: TriageAction): void {
    clearSelection()
    triageChats(selectedChats, action)
  }

  const actionButtons = (
    <>
      <IconButton
        icon='mail-open-outline'
        color='onHeader'
        label={t('actions.markRead')}
        onPress={() => applyAction({ type: 'markRead' })}
      />
      {canAssign && (
        <IconButton
          icon='person-add-outline'
          color='onHeader'
          label={t('actions.assign')}
          onPress={() => setIsAssignSheetOpen(true)}
        />
      )}
      <IconButton
        icon='checkmark-circle-outline'
        color='onHeader'
        label={t('selection.close')}
        onPress={() => applyAction({ type: 'close' })}
      />
    </>
  )

  return (
    <>
      <Header
        title={t('selection.title', { count: selectedChats.length })}
        leading={<IconButton icon='close' color='onHeader' label={t('selection.cancel')} onPress={clearSelection} />}
        actions={actionButtons}
      />
      <AssignSheet
        isOpen={isAssignSheetOpen}
        assigneeId={undefined}
        onClose={() => setIsAssignSheetOpen(false)}
        onSelect={(assigneeId) => applyAction({ type: 'assign', assigneeId })}
      />
    </>
  )
}
