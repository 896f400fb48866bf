import { useState } from 'react'
import { useDebouncedCallback } from 'use-debounce'

import { useRetainedState } from '@/context/retained-state'

/** Longer than the interval between two keys typed with a thumb, which is about 250 ms. */
const DEBOUNCE_DELAY_MS = 300

interface DebouncedInput {
  text: string
  /** The trimmed text, once typing pauses. Clearing the text clears it at once. */
  debouncedText: string
  changeText(text: string): void
  /** Sets both values without the delay. */
  submitText(text: string): void
}

export function useDebouncedInput(): DebouncedInput {
  const [text, setText] = useRetainedState('inputText', '')
  const [debouncedText, setDebouncedText] = useState(text.trim())
  const scheduleUpdate = useDebouncedCallback(setDebouncedText, DEBOUNCE_DELAY_MS)

  function changeText(nextText: string): void {
    setText(nextText)
    scheduleUpdate(nextText.trim())
    if (nextText.trim() === '') scheduleUpdate.flush()
  }

  function submitText(nextText: string): void {
    changeText(nextText)
    scheduleUpdate.flush()
  }

  return { text, debouncedText, changeText, submitText }
}
