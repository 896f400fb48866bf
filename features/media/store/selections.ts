import type { TemporaryFile } from '@/adapters/file-storage'
import type { MediaAdapters } from '@/adapters/media'
import { getCurrentUserOptions } from '@/features/accounts/queries/options'
import { createId } from '@/lib/id'
import type { AccountClient } from '@/lib/network/account-client'
import { createRequiredContext } from '@/lib/ui/required-context'

import type { LocalFile } from '../schemas/media.schema'
import { type Destination, destinationSchema, type Selection, selectionSchema } from '../schemas/selection.schema'
import type { MediaType } from '../utils/media-type'
import { identifyFile, prepareFile, type Refusal } from '../utils/prepare-file'
import type { AccountFiles } from './account-files'

const GALLERY_RECORD_ID = 'current'

export interface PreparedSelection {
  files: LocalFile[]
  refusals: Refusal[]
}

interface PreparationOptions {
  destination?: Destination
  requiredType?: MediaType
  /** Takes over the files. The selection stays stored until this returns. */
  onPrepared: (selection: PreparedSelection) => void
}

type RecoveryListener = (selection: PreparedSelection, destination: Destination) => void

/** Turns picked files into files that can be sent. A selection with a destination survives the end of the process. */
export interface Selections {
  /** Reads the selections whose preparation the previous launch did not finish, and resolves with their files. */
  restore(): Promise<LocalFile[]>
  pickFromGallery(type: 'image' | 'video', maxCount: number, destination?: Destination): Promise<TemporaryFile[]>
  prepareSelection(pickedFiles: TemporaryFile[], options: PreparationOptions): Promise<void>
  /** Prepares what `restore` has read, and what the gallery returned after Android had destroyed the activity. */
  recoverSelections(onPrepared: RecoveryListener): Promise<void>
}

export const [SelectionsContext, useSelections] = createRequiredContext<Selections>('Selections')

export function createSelections(client: AccountClient, files: AccountFiles, adapters: MediaAdapters): Selections {
  const records = client.storage.openUserData('selections', selectionSchema)
  const galleryDestination = client.storage.openUserData('gallery-destination', destinationSchema.nullable())
  let restoredSelections: [string, Selection][] = []

  async function prepareOriginals(
    originals: LocalFile[],
    { requiredType, onPrepared }: PreparationOptions
  ): Promise<void> {
    const { maxUploadBytes } = client.siteProfile.getState()
    const extraFileTypes = client.queryClient.getQueryData(getCurrentUserOptions(client).queryKey)?.extraFileTypes
    const prepared: PreparedSelection = { files: [], refusals: [] }
    // One at a time, because a decoded photo takes up to 200 MB of memory.
    for (const original of originals) {
      const uri = await adapters.fileStorage.findFileUri(original.uri)
      // The previous launch has delivered a conversion of this file, and was terminated before it removed the record.
      if (uri === null) continue
      const result = await prepareFile({ ...original, uri }, adapters, { requiredType, maxUploadBytes, extraFileTypes })
      if ('refusal' in result) prepared.refusals.push(result.refusal)
      else prepared.files.push(result.file.uri === uri ? original : await files.storeTemporaryFile(result.file))
    }
    const unusedOriginals = originals.filter((original) => !prepared.files.includes(original))
    onPrepared(prepared)
    await Promise.all(unusedOriginals.map(files.deleteFile))
  }

  async function prepareSelection(pickedFiles: TemporaryFile[], options: PreparationOptions): Promise<void> {
    const { destination } = options
    const originals = await Promise.all(pickedFiles.map((file) => files.storeTemporaryFile(identifyFile(file))))
    if (!destination || originals.length === 0) return prepareOriginals(originals, options)

    const id = createId()
    await records.write(id, { destination, originals })
    try {
      await prepareOriginals(originals, options)
    } finally {
      await records.remove(id)
    }
  }

  async function recoverSelections(onPrepared: RecoveryListener): Promise<void> {
    function createOptions(destination: Destination): PreparationOptions {
      return { destination, onPrepared: (selection) => onPrepared(selection, destination) }
    }

    for (const [id, { destination, originals }] of restoredSelections.splice(0)) {
      // Removed before the conversion, so that a file that crashes the decoder cannot crash every later launch.
      await records.remove(id)
      await prepareOriginals(originals, createOptions(destination))
    }

    const galleryFiles = await adapters.filePicker.takeUndeliveredFiles()
    const destination = galleryFiles.length > 0 ? await galleryDestination.read(GALLERY_RECORD_ID) : null
    if (destination) await prepareSelection(galleryFiles, createOptions(destination))
  }

  return {
    prepareSelection,
    recoverSelections,
    async restore() {
      restoredSelections = [...(await records.readAll())]
      return restoredSelections.flatMap(([, { originals }]) => originals)
    },
    async pickFromGallery(type, maxCount, destination) {
      await galleryDestination.write(GALLERY_RECORD_ID, destination ?? null)
      return adapters.filePicker.pickFromGallery(type, maxCount)
    }
  }
}
