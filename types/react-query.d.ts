import '@tanstack/react-query'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean }
    /** `hasInlineError` suppresses the default error toast, for a screen that shows the error itself. */
    mutationMeta: { hasInlineError?: boolean }
  }
}
