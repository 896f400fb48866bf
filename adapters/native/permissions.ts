import type { PermissionResponse } from 'expo'
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio'
import { Camera } from 'expo-camera'

type PermissionCall = () => Promise<PermissionResponse>

/** On Android even a request that shows no prompt can pause the activity, which cancels the touch in progress. */
async function requestUnlessGranted(getStatus: PermissionCall, requestStatus: PermissionCall): Promise<boolean> {
  return (await getStatus()).granted || (await requestStatus()).granted
}

export function requestCameraPermission(): Promise<boolean> {
  return requestUnlessGranted(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync)
}

export function requestMicrophonePermission(): Promise<boolean> {
  return requestUnlessGranted(getRecordingPermissionsAsync, requestRecordingPermissionsAsync)
}
