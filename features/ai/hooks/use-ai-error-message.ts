import { useTranslation } from 'react-i18next'

import { useErrorMessage } from '@/hooks/use-error-message'

import { AiError } from '../utils/ai-error'

/** A tool can also fail before it reaches the model, for example while it downloads a photo. */
export function useAiErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('ai')
  const getErrorMessage = useErrorMessage()
  return (error) => (error instanceof AiError ? t(`errors.${error.reason}`) : getErrorMessage(error))
}
