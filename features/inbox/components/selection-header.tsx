import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { AssignSheet } from '@/features/chats/components/assign-sheet'
import { TopicSheet } from '@/features/chats/components/topic-sheet'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { isActionApplied, type TriageAction } from '@/features/chats/utils/triage'
import { useAndroidBack } from '@/hooks/use-android-back'
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'

import { useTriage } from '../hooks/use-triage'
import { useInbox } from '../store/inbox-store'
import { ROW_ACTIONS } from '../utils/row-actions'

/** Replaces the account switcher while chats are selected. It offers the actions that would change one of them. */
export function SelectionHeader(): ReactElement {
  const { t } = useTranslation(['inbox', 'common'])
  const canAssign = usePermission('assignChats')
  const triageChats = useTriage()
  const selectedChatIds = useInbox((state) => state.selectedChatIds)
  const clearSelection = useInbox((state) => state.clearSelection)
  const selectedChats = useCachedChats().filter(({ id }) => selectedChatIds.includes(id))
  const [sheetName, setSheetName] = useState<'menu' | 'assign' | 'topic' | null>(null)
  useAndroidBack(clearSelection, useIsScreenVisible())

  function closeSheet(): void {
    setSheetName(null)
  }

  function applyAction(action: TriageAction): void {
    clearSelection()
    triageChats(selectedChats, action)
  }

  function getLabel(type: keyof typeof ROW_ACTIONS): string {
    return type === 'close' ? t('selection.close') : t(`actions.${type}`)
  }

  const title = t('selection.title', { count: selectedChats.length })
  const statusAction = selectedChats.some(({ status }) => status === 'open') ? ROW_ACTIONS.close : ROW_ACTIONS.reopen
  const menuActions: SheetAction[] = [
    ...Object.values(ROW_ACTIONS)
      .filter((action) => selectedChats.some((chat) => !isActionApplied(chat, action)))
      .map((action) => ({ icon: action.icon, label: getLabel(action.type), onPress: () => applyAction(action) })),
    { icon: 'pricetag-outline', label: t('actions.setTopic'), onPress: () => setSheetName('topic') }
  ]

  const actionButtons = (
    <>
      {canAssign && (
        <IconButton
          icon='person-add-outline'
          color='onHeader'
          label={t('actions.assign')}
          onPress={() => setSheetName('assign')}
        />
      )}
      <IconButton
        icon={statusAction.icon}
        color='onHeader'
        label={getLabel(statusAction.type)}
        onPress={() => applyAction(statusAction)}
      />
      <IconButton
        icon='ellipsis-horizontal'
        color='onHeader'
        label={t('common:actions.moreOptions')}
        onPress={() => setSheetName('menu')}
      />
    </>
  )

  return (
    <>
      <Header
        title={title}
        leading={<IconButton icon='close' color='onHeader' label={t('selection.cancel')} onPress={clearSelection} />}
        actions={actionButtons}
      />
      <ActionSheet isOpen={sheetName === 'menu'} title={title} actions={menuActions} onClose={closeSheet} />
      <AssignSheet
        isOpen={sheetName === 'assign'}
        assigneeId={undefined}
        onClose={closeSheet}
        onSelect={(assigneeId) => applyAction({ type: 'assign', assigneeId })}
      />
      <TopicSheet
        isOpen={sheetName === 'topic'}
        topic={undefined}
        onClose={closeSheet}
        onSelect={(topic) => applyAction({ type: 'setTopic', topic })}
      />
    </>
  )
}
