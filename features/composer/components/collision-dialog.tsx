import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { BubbleShell } from '@/features/messages/components/bubble-shell'
import { BubbleText } from '@/features/messages/components/bubble-text'
import { getBubbleMetadata } from '@/features/messages/components/message-metadata'
import { useAuthorName } from '@/features/messages/hooks/use-author-name'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'

import type { Collision } from '../hooks/use-collision-guard'

export function CollisionDialog({ teammateReply, ...dialogProps }: Collision): ReactElement {
  const { t } = useTranslation('composer')
  const name = useAuthorName(teammateReply.authorId)
  const preview = useMessagePreview(teammateReply)

  return (
    <ConfirmDialog
      isOpen
      title={t('collision.title', { name })}
      message={t('collision.message')}
      confirmLabel={t('collision.sendAnyway')}
      {...dialogProps}
    >
      <BubbleShell direction='out' className='mt-2'>
        <BubbleText text={teammateReply.body || preview} metadata={getBubbleMetadata(teammateReply)} className='pt-2' />
      </BubbleShell>
    </ConfirmDialog>
  )
}
