import { createAttachmentMessages } from '@/features/composer/utils/attachment-messages'
import type { TransferOptions } from '@/features/media/api/transfer.api'
import type { LocalFile, Media } from '@/features/media/schemas/media.schema'
import type { AccountFiles } from '@/features/media/store/account-files'
import type { Message } from '@/features/messages/schemas/message.schema'
import type { Outbox } from '@/features/outbox/store/outbox'

type DownloadOptions = Pick<TransferOptions, 'signal' | 'onProgress'>

interface ForwardRequest extends DownloadOptions {
  message: Pick<Message, 'body' | 'media'>
  chatIds: string[]
  /** Called once per chat, so that a retry after a later chat's failure can omit it. */
  onQueued?: (chatId: string) => void
}

async function copySiteFile(files: AccountFiles, media: Media, options: DownloadOptions): Promise<LocalFile> {
  await files.getFileUri(media, options)
  const file = await files.importDownload(media)
  if (file === null) throw new Error(`The download of media ${media.id} was deleted before it could be copied`)
  return file
}

/**
 * Queues the text or file of `message` in each of `chatIds`. A file is uploaded again for each chat, because the site
 * serves the original only to those who see its chat.
 */
export async function forwardMessage(
  { outbox, files }: { outbox: Outbox; files: AccountFiles },
  { message, chatIds, onQueued, ...downloadOptions }: ForwardRequest
): Promise<void> {
  const attachments = message.media ? [await copySiteFile(files, message.media, downloadOptions)] : []
  const messages = createAttachmentMessages(attachments, { caption: message.body ?? '', replyTo: null })
  try {
    for (const chatId of chatIds) {
      await outbox.enqueueMessages(chatId, messages)
      onQueued?.(chatId)
    }
  } finally {
    // Each entry has its own copy. If this deletion fails, the next launch repeats it.
    await Promise.allSettled(attachments.map(files.deleteFile))
  }
}
