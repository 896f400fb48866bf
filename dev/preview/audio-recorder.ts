import {
  type AudioRecorder,
  type Recording,
  RECORDING_BITS_PER_SECOND,
  RECORDING_MIME
} from '@/adapters/audio-recorder'

import { captureRecording, requestStreamPermission, stopStream } from './media-stream'

function measureLevelDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize)
  analyser.getFloatTimeDomainData(samples)
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length
  return 10 * Math.log10(meanSquare)
}

async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
  const audioContext = new AudioContext()
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 })
  audioContext.createMediaStreamSource(stream).connect(analyser)

  const recorder = new MediaRecorder(stream, {
    mimeType: RECORDING_MIME,
    audioBitsPerSecond: RECORDING_BITS_PER_SECOND
  })
  const startTimeMs = performance.now()
  const recordedFile = captureRecording(recorder)

  return {
    getStatus: () => ({ durationMs: performance.now() - startTimeMs, levelDecibels: measureLevelDecibels(analyser) }),
    stopRecording: async () => {
      recorder.stop()
      stopStream(stream)
      await audioContext.close()
      return recordedFile
    }
  }
}

export const previewAudioRecorder: AudioRecorder = {
  requestPermission: () => requestStreamPermission({ audio: true }),
  startRecording
}
