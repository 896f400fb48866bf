import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import * as z from 'zod'

import { Button } from '@/components/ui/button'
import { FormTextField } from '@/components/ui/form-text-field'
import { Sheet } from '@/components/ui/sheet'
import { reportError } from '@/lib/error-reporter'

import { useAccountActions, useAccounts } from '../hooks/use-accounts'
import type { Account } from '../schemas/account.schema'
import { isLabelTaken, isLabelVisible } from '../utils/account-label'

const MAX_LABEL_LENGTH = 60

interface RenameAccountProps {
  account: Account
  onClose: () => void
}

function RenameAccountForm({ account, onClose }: RenameAccountProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const { renameAccount } = useAccountActions()
  const otherAccounts = useAccounts().filter(({ id }) => id !== account.id)
  const labelSchema = z
    .string()
    .trim()
    .max(MAX_LABEL_LENGTH, t('rename.tooLong', { limit: MAX_LABEL_LENGTH }))
    .refine(isLabelVisible, t('rename.missing'))
    .refine((label) => !isLabelTaken(label, otherAccounts), t('rename.taken'))
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ label: labelSchema })),
    defaultValues: { label: account.label }
  })
  const submitForm = handleSubmit(({ label }) => renameAccount(account.id, label).then(onClose, reportError))

  return (
    <View className='gap-4 px-4 pt-2'>
      <FormTextField
        control={control}
        name='label'
        label={t('rename.label')}
        hint={t('rename.hint')}
        characterLimit={MAX_LABEL_LENGTH}
        autoFocus
        autoCapitalize='words'
        enterKeyHint='done'
        onSubmitEditing={submitForm}
      />
      <Button label={t('common:actions.save')} onPress={submitForm} />
    </View>
  )
}

export function RenameAccountSheet({ account, onClose }: RenameAccountProps): ReactElement {
  const { t } = useTranslation('accounts')

  return (
    <Sheet isOpen title={t('rename.title')} onClose={onClose}>
      <RenameAccountForm account={account} onClose={onClose} />
    </Sheet>
  )
}
