/** The base class of Expo's modules and shared objects. No stub emits an event. */
export class ExpoEventEmitter {
  addListener() {
    return { remove() {} }
  }
}

/** Returns a resolved promise when it is called, and also serves as an empty native class. */
function ignoreCall() {
  if (!new.target) return Promise.resolve()
}

/** Returns an object with `members`, on which every other member is `defaultFunction`. */
export function createStub(members: object, defaultFunction: () => unknown = ignoreCall) {
  const stub = Object.assign(new ExpoEventEmitter(), { getConstants: () => members }, members)
  return new Proxy(stub, { get: (target, key) => (key in target ? target[key] : defaultFunction) })
}

export function createStubs(membersByName: Record<string, object>) {
  return Object.fromEntries(Object.entries(membersByName).map(([name, members]) => [name, createStub(members)]))
}
