import { MAX_WAVEFORM_LENGTH, MAX_WAVEFORM_LEVEL } from '../schemas/media.schema'

/** Returns exactly `length` levels, each the peak of its interval. `levels` must not be empty. */
export function resampleLevels(levels: number[], length: number): number[] {
  return Array.from({ length }, (_level, index) => {
    const startIndex = Math.floor((index * levels.length) / length)
    const endIndex = Math.floor(((index + 1) * levels.length) / length)
    return Math.max(...levels.slice(startIndex, Math.max(endIndex, startIndex + 1)))
  })
}

/** Converts the input levels of a whole recording, each from 0 to 1, to a `waveform`; null if there are none. */
export function createWaveform(inputLevels: number[]): number[] | null {
  if (inputLevels.length === 0) return null
  const levels = resampleLevels(inputLevels, Math.min(inputLevels.length, MAX_WAVEFORM_LENGTH))
  return levels.map((level) => Math.round(level * MAX_WAVEFORM_LEVEL))
}
