import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'

import { showToast } from '@/components/ui/toast'
import { i18n } from '@/i18n/i18n'
import { reportError } from '@/lib/error-reporter'

import type { AccountSession } from './account-session'

function recoverSelections({ selections, libraryUploads, outbox }: AccountSession): Promise<void> {
  return selections.recoverSelections(({ files, refusals }, destination) => {
    if (refusals.length > 0) showToast({ message: i18n.t('media:refusal.title', { count: refusals.length }) })
    if (destination.type === 'draft') outbox.drafts.addAttachments(destination.chatId, files)
    else files.forEach(libraryUploads.startUpload)
  })
}

/** Resumes the account's library uploads and picked files once it is on screen. A poll has no time for either. */
export function useInterruptedFiles(session: AccountSession): void {
  useEffect(() => {
    function resumeFiles(): void {
      if (!focusManager.isFocused()) return
      session.libraryUploads.resumeUploads()
      recoverSelections(session).catch(reportError)
    }

    resumeFiles()
    return focusManager.subscribe(resumeFiles)
  }, [session])
}
