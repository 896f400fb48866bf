import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../ui/confirm-dialog'

interface DiscardGuard {
  /** The confirmation dialog; the screen renders it. */
  discardDialog: ReactElement
  /** Goes back without asking, for use after a save or a delete. */
  leaveScreen: () => void
  /** Stops asking, for a screen that is then left by another navigation action. */
  allowLeaving: () => void
}

/** Asks for confirmation before the screen is left, by any route, while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const isLeavingAllowedRef = useRef(false)

  // A save that finishes while the dialog is open leaves nothing to discard.
  if (!hasChanges && blockedAction !== null) setBlockedAction(null)

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true
  }

  function leaveScreen(): void {
    allowLeaving()
    navigation.goBack()
  }

  function discardChanges(): void {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  const discardDialog = (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      isDestructive
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discardChanges.keepEditing')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  )

  return { discardDialog, leaveScreen, allowLeaving }
}
