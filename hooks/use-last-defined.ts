import { useState } from 'react'

/** Returns `value`, or its last defined value. A form uses it to keep a record that a teammate deletes. */
export function useLastDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value)
  if (value !== undefined && value !== lastValue) setLastValue(value)
  return value ?? lastValue
}
