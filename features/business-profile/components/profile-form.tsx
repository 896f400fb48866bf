import { type ReactElement, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { TextButton } from '@/components/ui/text-button'
import { showToast } from '@/components/ui/toast'
import { usePickedFileCleanup } from '@/features/media/hooks/use-picked-file-cleanup'
import { useUploadMedia } from '@/features/media/queries/use-mutations'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import { useCapability } from '@/hooks/use-capability'
import { useRecordForm } from '@/hooks/use-record-form'
import { getChangedFields } from '@/lib/changed-fields'

import { useSaveBusinessProfile } from '../queries/use-mutations'
import type { BusinessProfile, BusinessProfileInput } from '../schemas/business-profile.schema'
import { getProfileFormValues, type ProfileFormOutput, profileFormSchema } from '../schemas/profile-form.schema'
import { LocationFields } from './location-fields'
import { ProfileFields } from './profile-fields'
import { ProfilePhoto } from './profile-photo'
import { ProfilePreview } from './profile-preview'

/** A half-typed address is invalid, so its error waits for a pause in typing. */
const ERROR_DELAY_MS = 600

export function ProfileForm({ profile }: { profile: BusinessProfile }): ReactElement {
  const { t } = useTranslation(['business-profile', 'common'])
  const [newPhoto, setNewPhoto] = useState<MediaSource | null>(null)
  const hasLocations = useCapability('locations')
  const uploadMutation = useUploadMedia()
  const saveMutation = useSaveBusinessProfile()
  const { form, uneditedOutput } = useRecordForm(profileFormSchema, getProfileFormValues(profile), {
    mode: 'onChange',
    delayError: ERROR_DELAY_MS
  })
  const { control, handleSubmit, reset } = form
  const formState = useFormState({ control })
  const hasChanges = formState.isDirty || newPhoto !== null
  const hasErrors = Object.keys(formState.errors).length > 0
  const isSaving = uploadMutation.isPending || saveMutation.isPending
  const { discardDialog } = useDiscardGuard(hasChanges)
  usePickedFileCleanup(newPhoto ? [newPhoto] : [])

  function saveProfile(changes: Partial<BusinessProfileInput>): void {
    saveMutation.mutate(changes, {
      onSuccess: (savedProfile) => {
        reset(getProfileFormValues(savedProfile), { keepDirtyValues: false })
        setNewPhoto(null)
        showToast({ message: t('saved') })
      }
    })
  }

  function submitForm(fields: ProfileFormOutput): void {
    Keyboard.dismiss()
    const changes = getChangedFields(uneditedOutput ?? profile, fields)
    if (newPhoto === null) return saveProfile(changes)
    uploadMutation.mutate(newPhoto, {
      onSuccess: (media) => {
        // If the save fails, the next attempt reuses this upload.
        setNewPhoto(media)
        saveProfile({ ...changes, photoMediaId: media.id })
      }
    })
  }

  const saveButton = hasChanges && (
    <TextButton
      label={t('common:actions.save')}
      color='onHeader'
      className='px-2.5'
      isDisabled={hasErrors}
      isLoading={isSaving}
      onPress={() => void handleSubmit(submitForm)()}
    />
  )

  return (
    <Screen header={<Header hasBackButton title={t('title')} actions={saveButton} />}>
      <FormScrollView className='gap-0 p-0'>
        <ProfilePreview
          control={control}
          photo={<ProfilePhoto photo={newPhoto ?? profile.photo} isDisabled={isSaving} onChange={setNewPhoto} />}
        />
        <View className='gap-4 p-4'>
          <ProfileFields control={control} isSaving={isSaving} />
          {hasLocations && <LocationFields control={control} isSaving={isSaving} />}
        </View>
      </FormScrollView>
      {discardDialog}
    </Screen>
  )
}
