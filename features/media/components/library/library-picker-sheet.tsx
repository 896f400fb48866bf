import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/common/empty-state'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { useCurrentUser } from '@/features/accounts/queries/use-queries'

import { useMediaLibrary } from '../../queries/use-queries'
import type { Media } from '../../schemas/media.schema'
import { MEDIA_ICONS } from '../../utils/media-origins'
import { isSendable, type MediaType } from '../../utils/media-type'
import { toggleSelection } from '../../utils/selection'
import { MediaGrid } from './media-grid'
import { TypeChips } from './type-chips'

interface LibraryPickerSheetProps {
  /** Lists only this type and hides the filter. */
  type?: MediaType
  isMultiple: boolean
  onSelect: (items: Media[]) => void
  onClose: () => void
}

function LibraryPicker({ type, isMultiple, onSelect, onClose }: LibraryPickerSheetProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const [listedType, setListedType] = useState(type ?? null)
  const [selection, setSelection] = useState<Media[]>([])
  const extraFileTypes = useCurrentUser().data?.extraFileTypes
  const query = useMediaLibrary('library', listedType, (item) => isSendable(item, extraFileTypes))

  return (
    <>
      {type === undefined && <TypeChips selectedType={listedType} onSelect={setListedType} />}
      <MediaGrid
        key={listedType}
        query={query}
        selection={isMultiple ? selection : null}
        onPress={(item) => (isMultiple ? setSelection((items) => toggleSelection(items, item)) : onSelect([item]))}
        emptyState={
          <EmptyState
            icon={MEDIA_ICONS[listedType ?? 'library']}
            title={t(`library.emptyTitle.${listedType ?? 'all'}`)}
            message={t('library.emptyMessage')}
          />
        }
      />
      <View className='flex-row gap-3 px-4 pt-3'>
        <Button variant='secondary' label={t('common:actions.cancel')} onPress={onClose} className='flex-1 px-3' />
        {isMultiple && (
          <Button
            label={
              selection.length === 0 ? t('library.attach') : t('library.attachSelection', { total: selection.length })
            }
            isDisabled={selection.length === 0}
            onPress={() => onSelect(selection)}
            className='flex-1 px-3'
          />
        )}
      </View>
    </>
  )
}

export function LibraryPickerSheet(props: LibraryPickerSheetProps): ReactElement {
  const { t } = useTranslation('media')
  return (
    <Sheet isOpen isFullHeight title={t('library.title')} onClose={props.onClose}>
      <LibraryPicker {...props} />
    </Sheet>
  )
}
