import { findFormatByMime, getMediaType } from './media-type'

interface NamedFile {
  fileName?: string | null
  mime: string
}

const EXTENSION_PATTERN = /\.([a-z\d]{1,8})$/i
/** Path separators, URI delimiters, quotes and control characters. */
const UNSAFE_CHARACTER_PATTERN = /[^\w ().\u00a1-\uffff-]/g
/** These reorder the displayed text, so that `fdp.exe` can appear as `exe.pdf`. */
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g
/** At four UTF-8 bytes per character, the name with its extension fits the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60

/** Returns the extension in lower case and without its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? ''
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '')
}

/** Returns the name to display and send. Other apps identify a format by extension, so it agrees with `mime`. */
export function getFileName({ fileName, mime }: NamedFile): string {
  const name = fileName?.replace(BIDI_CONTROL_PATTERN, '').trim() || getMediaType(mime)
  const extensions = findFormatByMime(mime)?.extensions
  return extensions === undefined || extensions.includes(getExtension(name)) ? name : `${name}.${extensions[0]}`
}

/** Returns the file's name as a single path segment. */
export function getSafeFileName(file: NamedFile): string {
  const name = getFileName(file).replace(UNSAFE_CHARACTER_PATTERN, '_').replace(/^\.+/, '_')
  const baseName = removeExtension(name)
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') + name.slice(baseName.length)
}
