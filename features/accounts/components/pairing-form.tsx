import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement, ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { FormScrollView } from '@/components/common/form-scroll-view'
import { Button } from '@/components/ui/button'
import { FormTextField } from '@/components/ui/form-text-field'
import { Notice } from '@/components/ui/notice'
import { useAppConfig } from '@/context/config-context'

import { usePairing, type PairingFailure } from '../hooks/use-pairing'
import { createPairingRequestSchema, type PairingInputError } from '../utils/pairing-input'

interface PairingFormProps {
  /** Shown above the fields, unless a failure notice replaces it. */
  introduction: ReactNode
}

export function PairingForm({ introduction }: PairingFormProps): ReactElement {
  const { t } = useTranslation('accounts')
  const { isHttpAllowed } = useAppConfig()
  const { state, submitRequest, clearFailure } = usePairing()
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createPairingRequestSchema(isHttpAllowed)),
    defaultValues: { siteUrl: '', pairingCode: '' }
  })

  const submitForm = handleSubmit((request) => {
    Keyboard.dismiss()
    return submitRequest(request)
  }, clearFailure)

  function translateError(message: string): string {
    return t(`manual.errors.${message as PairingInputError}`)
  }

  /** A site answers a mistyped code like an expired or refused one. */
  function getFailureMessage({ reason, host, field }: PairingFailure): string {
    const message = t(`pairingErrors.${reason}.message`, { host, field })
    return reason === 'code_expired' || reason === 'refused' ? t('manual.checkCode', { message }) : message
  }

  const connectButton = (
    <Button
      label={state.status === 'connecting' ? t('scanner.connecting', { host: state.host }) : t('manual.connect')}
      isLoading={state.status === 'connecting'}
      onPress={submitForm}
    />
  )

  return (
    <FormScrollView footer={connectButton}>
      {state.status === 'failed' ? (
        <Notice
          tone='danger'
          icon='alert-circle'
          title={t(`pairingErrors.${state.reason}.title`)}
          message={getFailureMessage(state)}
        />
      ) : (
        introduction
      )}
      <FormTextField
        control={control}
        name='siteUrl'
        label={t('manual.siteAddress')}
        placeholder={t('manual.siteAddressPlaceholder')}
        translateError={translateError}
        inputMode='url'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => setFocus('pairingCode')}
      />
      <FormTextField
        control={control}
        name='pairingCode'
        label={t('manual.pairingCode')}
        translateError={translateError}
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        enterKeyHint='go'
        onSubmitEditing={submitForm}
      />
    </FormScrollView>
  )
}
