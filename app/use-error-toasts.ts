import { useEffect } from 'react'

import { showToast } from '@/components/ui/toast'
import { useErrorMessage } from '@/hooks/use-error-message'
import { subscribeToReportedErrors } from '@/lib/error-reporter'

export function useErrorToasts(): void {
  const getErrorMessage = useErrorMessage()
  useEffect(
    () => subscribeToReportedErrors((error) => showToast({ message: getErrorMessage(error) })),
    [getErrorMessage]
  )
}
