import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { Button } from '@/components/ui/button'
import { FormTextField } from '@/components/ui/form-text-field'
import { showToast } from '@/components/ui/toast'
import { useCapability } from '@/hooks/use-capability'
import { useLastDefined } from '@/hooks/use-last-defined'
import { useRecordForm } from '@/hooks/use-record-form'
import type { RootScreenProps } from '@/types/navigation'

import { isDuplicateShortcutError } from '../api/saved-replies.api'
import { DeleteSavedReplyButton } from '../components/delete-saved-reply-button'
import { ReplyFilesField } from '../components/reply-files-field'
import { ReplyTextField } from '../components/reply-text-field'
import { useUpsertSavedReply } from '../queries/use-mutations'
import { useSavedReplies } from '../queries/use-queries'
import { createSavedReplyFormSchema, type SavedReplyFormValues } from '../schemas/saved-reply-form.schema'
import { hasDeletedFile } from '../schemas/saved-reply.schema'

export function SavedReplyFormScreen({ route }: RootScreenProps<'SavedReplyForm'>): ReactElement {
  const { t } = useTranslation('saved-replies')
  const { t: translateCommon } = useTranslation()
  const { savedReplyId } = route.params
  const reply = useLastDefined(useSavedReplies().data?.find(({ id }) => id === savedReplyId))
  const { form, uneditedOutput } = useRecordForm(createSavedReplyFormSchema(t), {
    shortcut: reply?.shortcut ?? '',
    text: reply?.text ?? '',
    files: reply?.media ?? []
  })
  const { control, handleSubmit, setError } = form
  const { discardDialog, leaveScreen } = useDiscardGuard(useFormState({ control }).isDirty)
  const canHaveFiles = useCapability('saved_reply_media')
  const upsert = useUpsertSavedReply()

  function saveReply(values: SavedReplyFormValues): void {
    upsert.mutate(
      { original: reply && { ...reply, ...uneditedOutput }, values },
      {
        onSuccess({ id }) {
          showToast({ message: translateCommon(reply && reply.id !== id ? 'savedAsNew' : 'saved') })
          leaveScreen()
        },
        onError(error) {
          if (!isDuplicateShortcutError(error)) return
          setError('shortcut', { message: t('errors.duplicateShortcut') }, { shouldFocus: true })
        }
      }
    )
  }

  const deleteButton = reply && <DeleteSavedReplyButton reply={reply} onDeleted={leaveScreen} />
  const saveButton = (
    <Button
      label={translateCommon('actions.save')}
      isLoading={upsert.isPending}
      onPress={() => void handleSubmit(saveReply)()}
    />
  )

  return (
    <Screen
      header={
        <Header hasBackButton title={t(savedReplyId ? 'form.editTitle' : 'form.addTitle')} actions={deleteButton} />
      }
    >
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
        {canHaveFiles && (
          <ReplyFilesField control={control} hasDeletedFile={reply !== undefined && hasDeletedFile(reply)} />
        )}
        {discardDialog}
      </FormScrollView>
    </Screen>
  )
}
