import { type ReactElement, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/chip'
import { Field } from '@/components/ui/field'
import { OriginSheet } from '@/features/media/components/picker/origin-sheet'
import { usePickedFileCleanup } from '@/features/media/hooks/use-picked-file-cleanup'
import { getSourceKey, type MediaSource } from '@/features/media/schemas/media.schema'
import { DEVICE_ORIGINS } from '@/features/media/utils/media-origins'

import type { SavedReplyFormValues } from '../schemas/saved-reply-form.schema'
import { ReplyFileRow } from './reply-file-row'

interface ReplyFilesFieldProps {
  control: Control<SavedReplyFormValues>
  hasDeletedFile: boolean
}

export function ReplyFilesField({ control, hasDeletedFile }: ReplyFilesFieldProps): ReactElement {
  const { t } = useTranslation('saved-replies')
  const { field, fieldState } = useController({ control, name: 'files', rules: { deps: 'text' } })
  const { value: files, onChange } = field
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  usePickedFileCleanup(files)

  function addFiles(addedFiles: MediaSource[]): void {
    const keys = files.map(getSourceKey)
    onChange([...files, ...addedFiles.filter((file) => !keys.includes(getSourceKey(file)))])
  }

  return (
    <Field
      label={t('files.label')}
      hint={t(hasDeletedFile ? 'files.deletedHint' : 'files.hint')}
      error={fieldState.error?.message}
    >
      {files.map((file) => (
        <ReplyFileRow
          key={getSourceKey(file)}
          file={file}
          onRemove={() => onChange(files.filter((otherFile) => otherFile !== file))}
        />
      ))}
      <Chip
        icon='attach'
        tone='action'
        label={t('files.add')}
        onPress={() => setIsSheetOpen(true)}
        className='my-1 self-start'
      />
      <OriginSheet
        title={t('files.add')}
        origins={['library', ...DEVICE_ORIGINS]}
        isMultiple
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={addFiles}
      />
    </Field>
  )
}
