import { readFileSync } from 'node:fs'
import path from 'node:path'

import { sub } from 'date-fns/sub'

import type { MediaFixture } from '../fixtures/site-fixture'
import { createMediaFile, getMediaPath } from '../services/media'
import type { MediaFile } from '../site'

const FILES_DIRECTORY = path.join(__dirname, '../fixtures/files')

export function seedMediaFiles(fixtures: MediaFixture[], nowMs: number): Map<string, MediaFile> {
  const files = fixtures.map(({ file, daysAgo, thumbnailId, chatId = null, ...fields }, index) =>
    createMediaFile(
      {
        id: path.parse(file).name,
        fileName: file,
        createdAt: sub(nowMs, { days: daysAgo, minutes: index + 1 }).toISOString(),
        thumbnailUrl: thumbnailId ? getMediaPath(thumbnailId) : null,
        width: null,
        height: null,
        durationMs: null,
        ...fields
      },
      readFileSync(path.join(FILES_DIRECTORY, file)),
      chatId
    )
  )
  return new Map(files.map((file) => [file.media.id, file]))
}
