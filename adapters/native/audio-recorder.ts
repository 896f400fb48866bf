import {
  AudioModule,
  type AudioRecorder as ExpoAudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync
} from 'expo-audio'
import { File } from 'expo-file-system'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'

import { type AudioRecorder, type Recording, RECORDING_BITS_PER_SECOND, type RecordingStatus } from '../audio-recorder'
import type { TemporaryFile } from '../file-storage'
import { AUDIO_MODE } from './audio-player'
import { requestMicrophonePermission } from './permissions'

const KEEP_AWAKE_TAG = 'voice-note'
const SILENCE_DECIBELS = -160

// HIGH_QUALITY is the only preset that is AAC on both platforms.
const { ios, android } = RecordingPresets.HIGH_QUALITY
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  // The native constructor reads the platform's options from the top level.
  ...(Platform.OS === 'ios' ? ios : android),
  numberOfChannels: 1,
  bitRate: RECORDING_BITS_PER_SECOND,
  isMeteringEnabled: true
}

function getStatus(recorder: ExpoAudioRecorder): RecordingStatus {
  const { durationMillis, metering } = recorder.getStatus()
  return { durationMs: durationMillis, levelDecibels: metering ?? SILENCE_DECIBELS }
}

async function releaseRecorder(recorder: ExpoAudioRecorder): Promise<void> {
  recorder.release()
  await Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: false })])
}

async function stopRecording(recorder: ExpoAudioRecorder): Promise<TemporaryFile> {
  // stop() resets the duration.
  const { durationMs } = getStatus(recorder)
  const { uri } = recorder
  try {
    await recorder.stop()
  } finally {
    await releaseRecorder(recorder)
  }
  if (!uri) throw new Error('AudioRecorder.uri is empty after recording')
  return { uri, durationMs, sizeBytes: new File(uri).size }
}

async function startRecording(): Promise<Recording> {
  await setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: true })
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS)
  try {
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG)
    await recorder.prepareToRecordAsync()
    recorder.record()
  } catch (error) {
    await releaseRecorder(recorder)
    throw error
  }
  return { getStatus: () => getStatus(recorder), stopRecording: () => stopRecording(recorder) }
}

export const nativeAudioRecorder: AudioRecorder = { requestPermission: requestMicrophonePermission, startRecording }
