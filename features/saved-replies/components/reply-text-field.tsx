import { useRef, type ReactElement } from 'react'
import { useController, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { FormTextField } from '@/components/ui/form-text-field'
import { Text } from '@/components/ui/text'

import { getMaxReplyLength, type SavedReplyFormValues } from '../schemas/saved-reply-form.schema'
import { NAME_PLACEHOLDERS } from '../utils/fill-saved-reply'

const PLACEHOLDER_KINDS = ['firstName', 'fullName'] as const

/** The reply's text, with chips that insert a name placeholder at the caret. */
export function ReplyTextField({ control }: { control: Control<SavedReplyFormValues> }): ReactElement {
  const { t } = useTranslation('saved-replies')
  const { value, onChange } = useController({ control, name: 'text' }).field
  const files = useWatch({ control, name: 'files' })
  const caretIndexRef = useRef<number | null>(null)

  function insertPlaceholder(placeholder: string): void {
    const index = caretIndexRef.current ?? value.length
    caretIndexRef.current = index + placeholder.length
    onChange(value.slice(0, index) + placeholder + value.slice(index))
  }

  return (
    <View className='gap-3'>
      <FormTextField
        control={control}
        name='text'
        label={t('form.text')}
        placeholder={t('form.textPlaceholder')}
        characterLimit={getMaxReplyLength(files)}
        multiline
        onSelectionChange={(event) => {
          caretIndexRef.current = event.nativeEvent.selection.end
        }}
      />
      <View className='flex-row flex-wrap gap-2'>
        {PLACEHOLDER_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon='add'
            tone='action'
            label={t(`form.${kind}`)}
            accessibilityLabel={t('form.insert', { placeholder: t(`form.${kind}`) })}
            onPress={() => insertPlaceholder(NAME_PLACEHOLDERS[kind])}
          />
        ))}
      </View>
      <Text variant='label' color='textMuted' className='font-normal'>
        {t('form.nameHint')}
      </Text>
    </View>
  )
}
