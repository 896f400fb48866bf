import { zodResolver } from '@hookform/resolvers/zod'
import { StackActions, useNavigation } from '@react-navigation/native'
import { getLocales } from 'expo-localization'
import type { ReactElement } from 'react'
import { useForm, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import { Button } from '@/components/ui/button'
import { FormTextField } from '@/components/ui/form-text-field'
import { showToast } from '@/components/ui/toast'
import { getDuplicateContact } from '@/features/contacts/api/contacts.api'
import { ContactRow } from '@/features/contacts/components/contact-row'
import { useCreateContact } from '@/features/contacts/queries/use-mutations'
import type { NewContact } from '@/features/contacts/schemas/contact.schema'
import { formatPhoneNumber, normalizePhoneNumber } from '@/features/contacts/utils/phone-number'
import type { ContactCard } from '@/features/messages/schemas/content.schema'
import { isolateHandle } from '@/i18n/bidi'

import { useOpenContact } from '../hooks/use-open-contact'
import { createNewContactFormSchema } from '../schemas/contact-form.schema'
import { NAME_INPUT_PROPS } from './name-input-props'

/** `card` is a contact that a customer has shared. It fills in the fields. */
export function NewContactForm({ card }: { card?: ContactCard }): ReactElement {
  const { t } = useTranslation(['contact-directory', 'common'])
  const navigation = useNavigation()
  const openContact = useOpenContact()
  const creation = useCreateContact()
  const defaultCountry = getLocales()[0].regionCode
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createNewContactFormSchema(t, defaultCountry)),
    defaultValues: { name: card?.name ?? '', phone: card?.phone ?? '' }
  })
  const phone = normalizePhoneNumber(useWatch({ control, name: 'phone' }), defaultCountry)
  const duplicate = creation.variables?.phone === phone ? getDuplicateContact(creation.error) : null
  const { discardDialog, allowLeaving, leaveScreen } = useDiscardGuard(useFormState({ control }).isDirty)

  function saveContact(newContact: NewContact): void {
    creation.mutate(newContact, {
      onSuccess(contact) {
        showToast({ message: t('form.added') })
        allowLeaving()
        navigation.dispatch(StackActions.replace('ContactDetail', { contactId: contact.id }))
      },
      onError(error) {
        if (getDuplicateContact(error)) setError('phone', { message: t('form.duplicate') })
      }
    })
  }

  const saveButton = (
    <Button
      label={t('common:actions.save')}
      isLoading={creation.isPending}
      onPress={() => void handleSubmit(saveContact)()}
    />
  )

  return (
    <FormScrollView footer={saveButton}>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name='name'
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name='phone'
        label={t('form.phone')}
        hint={phone ? t('form.phonePreview', { phone: isolateHandle(formatPhoneNumber(phone)) }) : t('form.phoneHint')}
        inputMode='tel'
        style={{ writingDirection: 'ltr' }}
      />
      {duplicate && (
        <View className='overflow-hidden rounded-2xl border border-separator'>
          <ContactRow
            contact={duplicate}
            hasChevron
            onPress={() => {
              leaveScreen()
              openContact(duplicate)
            }}
          />
        </View>
      )}
      {discardDialog}
    </FormScrollView>
  )
}
