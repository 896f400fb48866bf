import type { ReactElement, ReactNode } from 'react'

import type { LocalFile, Media } from '../schemas/media.schema'
import { AudioContent } from './content/audio-content'
import type { ContentType } from './content/content-props'
import { DeletedContent } from './content/deleted-content'
import { FileContent } from './content/file-content'
import { ImageContent } from './content/image-content'
import { VideoContent } from './content/video-content'

interface MediaContentProps {
  type: ContentType
  /** Null before the upload and after the file is deleted from the site. */
  media: Media | null
  attachment?: LocalFile | null
  direction: 'in' | 'out'
  /** The uploaded fraction; null while the message waits in the queue. */
  uploadProgress?: number | null
  /** Shows the progress ring. Pass it only while the message is pending. */
  onCancelUpload?: () => void
  onLongPress?: () => void
  /** The message's time and status, if no caption shows them. */
  metadata?: ReactNode
  /** Makes a photo a tile of an album: it fills its parent and has this label. */
  tileLabel?: string
}

/** The part of a bubble that displays its file. */
export function MediaContent({
  type,
  media,
  attachment,
  direction,
  uploadProgress,
  onCancelUpload,
  onLongPress,
  metadata,
  tileLabel
}: MediaContentProps): ReactElement {
  const source = media ?? attachment
  if (!source) return <DeletedContent type={type} direction={direction} metadata={metadata} />

  const upload = attachment && onCancelUpload ? { progress: uploadProgress ?? 0, onCancel: onCancelUpload } : null
  const contentProps = { source, direction, upload, onLongPress, metadata }
  switch (type) {
    case 'image':
    case 'sticker':
      return <ImageContent {...contentProps} type={type} tileLabel={tileLabel} />
    case 'video':
      return <VideoContent {...contentProps} />
    case 'audio':
      return <AudioContent {...contentProps} />
    case 'file':
      return <FileContent {...contentProps} />
  }
}
