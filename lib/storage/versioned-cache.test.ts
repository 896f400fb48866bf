import * as z from 'zod'

import { createFakeKeyValueStorage } from '@/test/fakes/key-value-storage'
import { registerCleanup } from '@/test/helpers/cleanup'

import { createAccountStorage } from './account-storage'
import { openVersionedCache } from './versioned-cache'

const orderSchema = z.object({ customer: z.object({ name: z.string() }) })

function createStorage() {
  const disposal = new AbortController()
  registerCleanup(() => disposal.abort())
  const storage = createAccountStorage(createFakeKeyValueStorage(), 'account', disposal.signal)
  const openOrders = (schema, format = {}) =>
    openVersionedCache(storage, 'orders', {
      schema,
      schemaVersion: 1,
      encode: (order) => order,
      decode: (order) => order,
      hasExpectedShape: (order) => 'customer' in order,
      ...format
    })
  return { storage, openOrders }
}

it('does not validate a record of the current version', async () => {
  const validateOrder = jest.fn(() => true)
  const orders = createStorage().openOrders(orderSchema.refine(validateOrder))
  orders.write('1', { customer: { name: 'Maya' } })

  expect(await orders.read('1')).toEqual({ customer: { name: 'Maya' } })
  expect(validateOrder).not.toHaveBeenCalled()
})

it('fills in a nested field that the schema has gained since the write', async () => {
  const { openOrders } = createStorage()
  openOrders(orderSchema).write('1', { customer: { name: 'Maya' } })

  const newSchema = z.object({ customer: z.object({ name: z.string(), tags: z.array(z.string()).default([]) }) })

  expect(await openOrders(newSchema, { schemaVersion: 2 }).read('1')).toEqual({ customer: { name: 'Maya', tags: [] } })
})

it('decodes a record of the current version', async () => {
  const orders = createStorage().openOrders(orderSchema, { decode: (order) => ({ note: null, ...order }) })
  orders.write('1', { customer: { name: 'Maya' } })

  expect(await orders.read('1')).toEqual({ customer: { name: 'Maya' }, note: null })
})

it('encodes only the last of the values that one flush writes', async () => {
  const { storage, openOrders } = createStorage()
  const encode = jest.fn((order) => order)
  const orders = openOrders(orderSchema, { encode })
  orders.write('1', { customer: { name: 'Maya' } })
  orders.write('1', { customer: { name: 'Ben' } })

  await storage.flushCache()

  expect(encode.mock.calls).toEqual([[{ customer: { name: 'Ben' } }]])
})

it('reads a record that has no version', async () => {
  const { storage, openOrders } = createStorage()
  storage.openCache('orders', orderSchema).write('1', { customer: { name: 'Maya' } })

  expect(await openOrders(orderSchema).read('1')).toEqual({ customer: { name: 'Maya' } })
})

it.each([{}, null, 7])('skips a record of the current version whose value is %j', async (value) => {
  const orders = createStorage().openOrders(orderSchema)
  orders.write('1', value)

  expect(await orders.readAll()).toEqual(new Map())
})
