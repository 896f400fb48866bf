/** Converts a platform identifier such as `order_ready` to "Order ready". */
export function formatIdentifier(identifier: string): string {
  const text = identifier.replace(/_+/g, ' ').trim()
  return text.charAt(0).toUpperCase() + text.slice(1)
}
