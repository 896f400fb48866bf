import type { ReactElement, ReactNode } from 'react'

import { playHaptic } from '@/lib/ui/haptics'

import { ListRow, type ListRowProps } from './list-row'
import { Sheet, type SheetProps } from './sheet'

type OptionValue = string | number | null

export interface SheetOption<Value extends OptionValue> extends Pick<
  ListRowProps,
  'icon' | 'iconTone' | 'leading' | 'subtitle'
> {
  value: Value
  label: string
}

interface OptionSheetProps<Value extends OptionValue> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: SheetOption<Value>[]
  selectedValue: Value | undefined
  onSelect: (value: Value) => void
  /** Precedes the options, such as the state of those that have not loaded. */
  children?: ReactNode
}

/** A single choice. Pressing an option calls `onClose` and then `onSelect`. */
export function OptionSheet<Value extends OptionValue>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    playHaptic('selection')
    sheetProps.onClose()
    onSelect(value)
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      {options.map(({ value, label, ...rowProps }) => (
        <ListRow
          key={String(value)}
          {...rowProps}
          title={label}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value)}
        />
      ))}
    </Sheet>
  )
}
