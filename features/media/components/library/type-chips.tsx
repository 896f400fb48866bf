import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'

import { MEDIA_TYPES, type MediaType } from '../../utils/media-type'

interface TypeChipsProps {
  selectedType: MediaType | null
  onSelect: (type: MediaType | null) => void
}

export function TypeChips({ selectedType, onSelect }: TypeChipsProps): ReactElement {
  const { t } = useTranslation('media')
  return (
    <ChipRow>
      {[null, ...MEDIA_TYPES].map((type) => (
        <Chip
          key={type}
          label={t(`library.filters.${type ?? 'all'}`)}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipRow>
  )
}
