import { useTranslation } from 'react-i18next'

import { ApiError } from '@/lib/network/api-error'
import { StorageError } from '@/lib/storage/storage-error'

/** Returns the one mapping from an error to its user text. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors')
  return (error) => {
    if (error instanceof ApiError && error.defect)
      return t(`defect.${error.defect.type}`, { field: error.defect.field })
    if (error instanceof ApiError) return t(`api.${error.kind}`)
    if (error instanceof StorageError) return t(`storage.${error.kind}`)
    return t('unknown')
  }
}
