import type { ReactElement } from 'react'

import { ListRow, type ListRowProps } from './list-row'
import { Sheet, type SheetProps } from './sheet'

export interface SheetAction extends Pick<ListRowProps, 'icon' | 'iconTone' | 'subtitle'> {
  label: string
  onPress: () => void
  isDestructive?: boolean
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'accessory'> {
  actions: SheetAction[]
}

/** A menu. Pressing an action calls `onClose` and then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {actions.map(({ label, onPress, isDestructive, iconTone, ...rowProps }) => (
        <ListRow
          key={label}
          {...rowProps}
          title={label}
          titleColor={isDestructive ? 'dangerText' : 'text'}
          iconTone={isDestructive ? 'danger' : iconTone}
          onPress={() => {
            sheetProps.onClose()
            onPress()
          }}
        />
      ))}
    </Sheet>
  )
}
