import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'

import { useAiErrorMessage } from '../hooks/use-ai-error-message'
import type { AiResult } from '../queries/use-ai-result'
import { AiProgress } from './ai-progress'

interface AiResultContentProps<Data> {
  result: AiResult<Data>
  progressLabel: string
  renderData: (data: Data) => ReactNode
}

/** The loading, error and success states of one tool. */
export function AiResultContent<Data>({ result, progressLabel, renderData }: AiResultContentProps<Data>): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useAiErrorMessage()

  if (result.data !== undefined) return <View aria-live='polite'>{renderData(result.data)}</View>
  if (result.error === null) return <AiProgress label={progressLabel} />
  return (
    <View className='items-start'>
      <Text role='alert' variant='footnote' color='bubbleMetadata'>
        {getErrorMessage(result.error)}
      </Text>
      <TextButton label={t('actions.retry')} icon='refresh' color='aiText' className='-mb-2' onPress={result.retry} />
    </View>
  )
}
