import { type QueryKey, useQueryClient } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { AiHeading } from '@/features/ai/components/ai-heading'
import { AiResultContent } from '@/features/ai/components/ai-result-content'
import { aiKeys } from '@/features/ai/queries/keys'
import { useAiResult } from '@/features/ai/queries/use-ai-result'
import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import type { Media } from '@/features/media/schemas/media.schema'
import { useFormatter } from '@/hooks/use-formatter'

import { MessageChip } from './message-chip'

function DescriptionCard({
  queryKey,
  media,
  title
}: {
  queryKey: QueryKey
  media: Media
  title: string
}): ReactElement {
  const { t, i18n } = useTranslation('ai')
  const files = useAccountFiles()
  const result = useAiResult(queryKey, async (localAI, signal) =>
    localAI.describe({ imageUri: await files.getFileUri(media), language: i18n.language }, signal)
  )

  return (
    <View className='w-64 max-w-full gap-1 rounded-2xl border border-ai-text/25 bg-ai-container px-3 py-2.5'>
      <AiHeading title={title} />
      <AiResultContent
        result={result}
        progressLabel={t('description.progress')}
        renderData={(description) => (
          <Text selectable variant='preview'>
            {description}
          </Text>
        )}
      />
    </View>
  )
}

interface ImageDescriptionProps {
  chatId: string
  media: Media
  /** The photo's number in its album, counted from 1. */
  position?: number
}

export function ImageDescription({ chatId, media, position }: ImageDescriptionProps): ReactElement {
  const { t, i18n } = useTranslation('ai')
  const { formatNumber } = useFormatter()
  const suffix = position === undefined ? '' : ` ${formatNumber(position)}`
  const queryClient = useQueryClient()
  const queryKey = aiKeys.chatResult(chatId, 'describe', [media.id, i18n.language])
  // The list unmounts rows that scroll out of view; a cached description shows again when its row returns.
  const [isRequested, setIsRequested] = useState(() => queryClient.getQueryData(queryKey) !== undefined)

  if (isRequested) return <DescriptionCard queryKey={queryKey} media={media} title={t('description.title') + suffix} />
  return <MessageChip label={t('description.action') + suffix} icon='sparkles' onPress={() => setIsRequested(true)} />
}
