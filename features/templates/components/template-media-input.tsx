import { useState, type ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Field } from '@/components/ui/field'
import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { MediaSourceSheet } from '@/features/media/components/media-source-sheet'
import { MediaThumbnail } from '@/features/media/components/media-thumbnail'
import { getFileName } from '@/features/media/utils/file-name'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { TemplateFormValues } from '../schemas/template-form.schema'
import type { HeaderMediaType } from '../utils/template-fields'

interface TemplateMediaInputProps {
  mediaType: HeaderMediaType
  control: Control<TemplateFormValues>
  error: string | undefined
}

export function TemplateMediaInput({ mediaType, control, error }: TemplateMediaInputProps): ReactElement {
  const { t } = useTranslation(['templates', 'common'])
  const { value: source, onChange } = useController({ control, name: 'media' }).field
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const label = t(`media.${mediaType}.label`)
  const valueText = source ? getFileName(source) : t(`media.${mediaType}.choose`)

  return (
    <Field label={label} error={error}>
      <Pressable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => setIsSheetOpen(true)}
        className={mergeClassNames(
          'min-h-12 flex-row items-center gap-2.5 rounded-xl border py-1 pe-3.5 ps-1.5',
          error === undefined ? 'border-control-border' : 'border-danger-text'
        )}
      >
        {source ? <MediaThumbnail source={source} size={36} className='rounded-lg' /> : <IconCircle icon='add' />}
        <Text color={source ? 'text' : 'actionText'} numberOfLines={1} ellipsizeMode='middle' className='flex-1'>
          {valueText}
        </Text>
        {source && (
          <Text variant='footnote' color='actionText' className='font-medium'>
            {t('common:actions.change')}
          </Text>
        )}
      </Pressable>
      <MediaSourceSheet
        type={mediaType}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={onChange}
      />
    </Field>
  )
}
