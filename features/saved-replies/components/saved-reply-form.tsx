import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import { Button } from '@/components/ui/button'
import { FormTextField } from '@/components/ui/form-text-field'
import { showToast } from '@/components/ui/toast'

import { isDuplicateShortcutError } from '../api/saved-replies.api'
import { useUpsertSavedReply } from '../queries/use-mutations'
import { createSavedReplyFormSchema } from '../schemas/saved-reply-form.schema'
import type { SavedReply, SavedReplyInput } from '../schemas/saved-reply.schema'
import { DeleteSavedReplyButton } from './delete-saved-reply-button'
import { ReplyTextField } from './reply-text-field'

/** Edits `reply`, or creates one if it is undefined. */
export function SavedReplyForm({ reply }: { reply?: SavedReply }): ReactElement {
  const { t } = useTranslation('saved-replies')
  const { t: translateCommon } = useTranslation()
  const storedValues = reply && { shortcut: reply.shortcut, text: reply.text }
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createSavedReplyFormSchema(t)),
    defaultValues: storedValues ?? { shortcut: '', text: '' },
    values: storedValues,
    resetOptions: { keepDirtyValues: true }
  })
  const { discardDialog, leaveScreen } = useDiscardGuard(useFormState({ control }).isDirty)
  const upsert = useUpsertSavedReply()

  function saveReply(input: SavedReplyInput): void {
    upsert.mutate(
      { id: reply?.id, input },
      {
        onSuccess() {
          showToast({ message: translateCommon('saved') })
          leaveScreen()
        },
        onError(error) {
          if (!isDuplicateShortcutError(error)) return
          setError('shortcut', { message: t('errors.duplicateShortcut') }, { shouldFocus: true })
        }
      }
    )
  }

  const saveButton = (
    <Button
      label={translateCommon('actions.save')}
      isLoading={upsert.isPending}
      onPress={() => void handleSubmit(saveReply)()}
    />
  )

  return (
    <FormScrollView footer={saveButton}>
      <FormTextField
        control={control}
        name='shortcut'
        label={t('form.shortcut')}
        placeholder={t('form.shortcutPlaceholder')}
        hint={t('form.shortcutHint')}
        autoCapitalize='none'
        autoCorrect={false}
        autoFocus={reply === undefined}
      />
      <ReplyTextField control={control} />
      {reply && <DeleteSavedReplyButton reply={reply} onDeleted={leaveScreen} />}
      {discardDialog}
    </FormScrollView>
  )
}
