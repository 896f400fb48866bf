import type { TextFieldProps } from '@/components/ui/text-field'

export const NAME_INPUT_PROPS = {
  autoFocus: true,
  autoCapitalize: 'words',
  autoCorrect: false
} satisfies Partial<TextFieldProps>
