import { createContext, useContext, type Context } from 'react'

/** Creates a context and a hook that throws outside the context's provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null)

  function useRequiredValue(): Value {
    const value = useContext(context)
    if (value === null) throw new Error(`Missing provider for context "${name}"`)
    return value
  }

  return [context, useRequiredValue]
}
