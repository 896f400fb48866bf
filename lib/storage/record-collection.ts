import { createStore, type StoreApi } from 'zustand/vanilla'

import type { RecordStore } from './record-store'

/** Stored records with a copy in memory that components can subscribe to. */
export interface RecordCollection<Value> {
  state: StoreApi<ReadonlyMap<string, Value>>
  restore(): Promise<void>
  getRecord(id: string): Value | undefined
  getRecords(): Value[]
  /** Changes the copy in memory only. An undefined `value` deletes the record. */
  setInMemory(id: string, value: Value | undefined): void
  /** Changes the copy in memory at once, then storage. An undefined `value` deletes the record. */
  setRecord(id: string, value: Value | undefined): Promise<void>
}

export function createRecordCollection<Value>(records: RecordStore<Value>): RecordCollection<Value> {
  const state = createStore<ReadonlyMap<string, Value>>(() => new Map())

  function setInMemory(id: string, value: Value | undefined): void {
    const values = new Map(state.getState())
    if (value === undefined) values.delete(id)
    else values.set(id, value)
    state.setState(values, true)
  }

  return {
    state,
    setInMemory,
    restore: async () => state.setState(await records.readAll(), true),
    getRecord: (id) => state.getState().get(id),
    getRecords: () => [...state.getState().values()],
    setRecord(id, value) {
      setInMemory(id, value)
      return value === undefined ? records.remove(id) : records.write(id, value)
    }
  }
}
