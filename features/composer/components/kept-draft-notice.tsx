import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { MediaThumbnail } from '@/features/media/components/media-thumbnail'
import { useDraft, useDraftPreview, useDrafts } from '@/features/outbox/hooks/use-draft'
import { EMPTY_DRAFT, getDraftSources } from '@/features/outbox/utils/draft-content'

import { DeleteDraftButton } from './delete-draft-button'

const THUMBNAIL_SIZE_DP = 40

/** Summarises the reply draft while an expired reply window or a blocked contact hides the composer. */
export function KeptDraftNotice({ chatId }: { chatId: string }): ReactElement | null {
  const { t } = useTranslation('composer')
  const drafts = useDrafts()
  const [firstSource] = getDraftSources(useDraft(chatId, 'reply'))
  const preview = useDraftPreview(chatId, 'reply')
  if (preview === '') return null

  return (
    <View className='mt-3 flex-row items-center gap-2.5 rounded-xl bg-surface-muted py-2 pe-1 ps-3'>
      {firstSource && <MediaThumbnail source={firstSource} size={THUMBNAIL_SIZE_DP} className='rounded-lg' />}
      <View className='flex-1'>
        <Text variant='preview' numberOfLines={1}>
          {preview}
        </Text>
        <Text variant='caption' color='textMuted' className='font-normal'>
          {t('draft.kept')}
        </Text>
      </View>
      <DeleteDraftButton
        label={t('draft.delete')}
        confirmationTitle={t('draft.deleteTitle')}
        onDelete={() => drafts.updateDraft(chatId, 'reply', EMPTY_DRAFT)}
      />
    </View>
  )
}
