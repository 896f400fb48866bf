import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/icon-button'
import { FileRow } from '@/features/media/components/file-row'
import { TransferProgress } from '@/features/media/components/transfer-progress'
import { useOpenFile } from '@/features/media/hooks/use-export-media'
import type { Media } from '@/features/media/schemas/media.schema'
import { getFileName } from '@/features/media/utils/file-name'
import { getMediaType } from '@/features/media/utils/media-type'

interface ChatFileRowProps {
  file: Media
  senderName: string
  hasSeparator: boolean
  onOpenSheet: () => void
}

/** A tap opens a document at once. Audio plays in the file's sheet, which also has Show in chat. */
export function ChatFileRow({ file, onOpenSheet, ...rowProps }: ChatFileRowProps): ReactElement {
  const { t } = useTranslation('chat-search')
  const { openFile, cancelDownload, progress } = useOpenFile(file)
  const control =
    progress === null ? (
      <IconButton
        icon='ellipsis-horizontal'
        iconSize={22}
        label={t('content.fileOptions', { fileName: getFileName(file) })}
        onPress={onOpenSheet}
      />
    ) : (
      <TransferProgress direction='download' progress={progress} onCancel={cancelDownload} />
    )

  return (
    <FileRow
      {...rowProps}
      file={file}
      control={control}
      onPress={getMediaType(file.mime) === 'audio' ? onOpenSheet : openFile}
    />
  )
}
