import { createFakeAudioPlayer } from '@/test/fakes/audio'

import { createPlaybackStore } from './playback-store'

function setUpPlayback() {
  const player = createFakeAudioPlayer()
  const store = createPlaybackStore()
  const playClip = (clipKey) => store.playClip(clipKey, (listener) => player.loadClip(clipKey, listener))
  const getPlayingUris = () => player.clips.filter((clip) => clip.isPlaying).map((clip) => clip.uri)
  return { clips: player.clips, store, playClip, getPlayingUris }
}

describe('playback store', () => {
  it('stops the first clip when a second one starts', async () => {
    const { playClip, getPlayingUris } = setUpPlayback()
    await playClip('first')

    await playClip('second')

    expect(getPlayingUris()).toEqual(['second'])
  })

  it('does not start a clip that finishes loading after another was selected', async () => {
    const { playClip, getPlayingUris } = setUpPlayback()

    await Promise.all([playClip('first'), playClip('second')])

    expect(getPlayingUris()).toEqual(['second'])
  })

  it('does not start a clip that was paused while it loaded', async () => {
    const { store, playClip, getPlayingUris } = setUpPlayback()

    const playback = playClip('first')
    store.pauseClip()
    await playback

    expect(getPlayingUris()).toEqual([])
  })

  it('starts at the position that was set before the clip loaded', async () => {
    const { clips, store, playClip } = setUpPlayback()
    await store.seekClip('first', 9000)

    await playClip('first')

    expect(clips[0].positionMs).toBe(9000)
  })

  it('keeps the rate for the next clip', async () => {
    const { clips, store, playClip } = setUpPlayback()
    await playClip('first')
    store.cycleRate()

    await playClip('second')

    expect(clips.map((clip) => clip.rate)).toEqual([1.5, 1.5])
  })

  it('releases a clip at its end', async () => {
    const { clips, playClip } = setUpPlayback()
    await playClip('first')

    clips[0].listener.onEnd()

    expect(clips[0].isReleased).toBe(true)
  })

  it('leaves the loading state when the download fails', async () => {
    const { store } = setUpPlayback()

    await expect(store.playClip('first', () => Promise.reject(new Error('Offline')))).rejects.toThrow('Offline')

    expect(store.getState().status).toBe('paused')
  })
})
