import { useEffect, useRef, useState } from 'react'

const DEBOUNCE_DELAY_MS = 200

interface DebouncedInput {
  text: string
  /** The trimmed text, once typing pauses. Pasting, clearing and the first key after a pause change it at once. */
  debouncedText: string
  changeText(text: string): void
  /** Sets both values without the delay. */
  submitText(text: string): void
}

export function useDebouncedInput(): DebouncedInput {
  const [text, setText] = useState('')
  const [debouncedText, setDebouncedText] = useState('')
  const lastChangeTimeMsRef = useRef(0)

  useEffect(() => {
    if (text.trim() === debouncedText) return
    const timer = setTimeout(() => setDebouncedText(text.trim()), DEBOUNCE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [text, debouncedText])

  function submitText(nextText: string): void {
    setText(nextText)
    setDebouncedText(nextText.trim())
  }

  function changeText(nextText: string): void {
    const isPasted = nextText.length > text.length + 1
    const isAfterPause = Date.now() - lastChangeTimeMsRef.current >= DEBOUNCE_DELAY_MS
    lastChangeTimeMsRef.current = Date.now()
    if (isPasted || isAfterPause || nextText.trim() === '') submitText(nextText)
    else setText(nextText)
  }

  return { text, debouncedText, changeText, submitText }
}
