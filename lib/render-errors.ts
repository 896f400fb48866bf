import { createEmitter } from './async/emitter'

const renderErrors = createEmitter<unknown>()

export const subscribeToRenderErrors = renderErrors.subscribe

/** Publishes an error that an error boundary caught. It gets no toast, because the boundary shows an error state. */
export function reportRenderError(error: unknown): void {
  renderErrors.emit(error)
}
