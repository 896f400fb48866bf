import { NavigationRouteContext } from '@react-navigation/native'
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction
} from 'react'
import { createStore, type StoreApi } from 'zustand'

type RetainedValues = Map<string, unknown>

const RetainedValuesContext = createContext<RetainedValues | null>(null)

export function createRetainedStore(): StoreApi<RetainedValues> {
  return createStore<RetainedValues>(() => new Map())
}

interface RetainedStateProviderProps {
  /** Belongs to a component that stays mounted while the provider moves to another parent. */
  store: StoreApi<RetainedValues>
  children: ReactNode
}

/**
 * Carries each `useRetainedState` value in `children` across a move to another parent. React renders the new provider
 * before it unmounts the previous one, so the copy is complete. It keeps an unselected tab's values until that tab mounts.
 */
export function RetainedStateProvider({ store, children }: RetainedStateProviderProps): ReactElement {
  const [values] = useState(() => new Map(store.getState()))
  useEffect(() => store.setState(values, true), [store, values])

  return <RetainedValuesContext value={values}>{children}</RetainedValuesContext>
}

/**
 * A `useState` that starts with the value of the component that it replaces, if both are in a `RetainedStateProvider`.
 * An unmount without a replacement discards the value. `name` must be unique within the caller's screen.
 */
export function useRetainedState<Value>(
  name: string,
  initialValue: Value | (() => Value)
): [Value, Dispatch<SetStateAction<Value>>] {
  const values = useContext(RetainedValuesContext)
  const key = `${useContext(NavigationRouteContext)?.name}:${name}`
  const [value, setValue] = useState(values?.has(key) ? (values.get(key) as Value) : initialValue)

  useEffect(() => {
    values?.set(key, value)
    return () => void values?.delete(key)
  }, [values, key, value])

  return [value, setValue]
}
