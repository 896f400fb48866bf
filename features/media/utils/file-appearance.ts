import type { IconName } from '@/components/ui/icon'
import type { Tone } from '@/constants/tones'

import type { MediaSource } from '../schemas/media.schema'
import { getExtension, getFileName } from './file-name'
import { getMediaType } from './media-type'

const EXTENSION_TONES: [tone: Tone, extensions: string[]][] = [
  ['danger', ['pdf']],
  ['action', ['doc', 'docx', 'odt', 'pages', 'rtf', 'txt']],
  ['success', ['xls', 'xlsx', 'ods', 'numbers', 'csv']],
  ['warning', ['ppt', 'pptx', 'odp', 'key']]
]

interface FileAppearance {
  icon: IconName
  tone: Tone
  /** The extension in upper case, or an empty string. */
  label: string
}

export function getFileAppearance(file: Pick<MediaSource, 'fileName' | 'mime'>): FileAppearance {
  const extension = getExtension(getFileName(file))
  const label = extension.toUpperCase()
  if (getMediaType(file.mime) === 'audio') return { icon: 'mic', tone: 'booking', label }
  const tone = EXTENSION_TONES.find(([, extensions]) => extensions.includes(extension))?.[0] ?? 'other'
  return { icon: 'document-text', tone, label }
}
