import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import { getHitSlop } from '@/constants/layout'
import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'

import { type AudioClipControls, useAudioClip } from '../../hooks/use-audio-clip'
import { useShareMedia } from '../../hooks/use-export-media'
import { UploadProgress } from '../transfer-progress'
import { CARD_CLASSES, type ContentProps } from './content-props'
import { DeletedContent } from './deleted-content'
import { NoticeCard } from './notice-card'
import { SeekBar } from './seek-bar'

function PlaybackButton({ clip, onLongPress }: { clip: AudioClipControls; onLongPress?: () => void }): ReactElement {
  const { t } = useTranslation('media')
  const action = clip.status === 'paused' ? 'play' : 'pause'
  return (
    <Pressable
      aria-label={t(`audio.${action}`)}
      onPress={clip.togglePlayback}
      onLongPress={onLongPress}
      className='p-0.5'
    >
      <View className='h-10 w-10 items-center justify-center rounded-full bg-action-fill'>
        {clip.status === 'loading' ? <Spinner color='onFill' /> : <Icon name={action} size={20} color='onFill' />}
      </View>
    </Pressable>
  )
}

function UnplayableAudio({ source, direction, metadata }: ContentProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const shareMedia = useShareMedia()
  return (
    <NoticeCard
      icon='volume-mute-outline'
      message={t('audio.unplayable')}
      direction={direction}
      metadata={metadata}
      action={<TextButton label={t('common:actions.share')} color='bubbleLink' onPress={() => shareMedia(source)} />}
    />
  )
}

export function AudioContent(props: ContentProps): ReactElement {
  const { source, direction, upload, onLongPress, metadata } = props
  const { t } = useTranslation('media')
  const { formatTimer } = useFormatter()
  const clip = useAudioClip(source)
  if (clip.isDeleted) return <DeletedContent type='audio' direction={direction} metadata={metadata} />
  if (clip.status === 'unplayable') return <UnplayableAudio {...props} />

  const duration = clip.durationMs > 0 ? formatTimer(clip.durationMs) : t('types.audio')
  return (
    <View className='flex-row items-center gap-2 px-1.5 py-1'>
      <PlaybackButton clip={clip} onLongPress={onLongPress} />
      <View className='w-[196px] shrink grow'>
        <View className='flex-row items-center gap-2'>
          <SeekBar
            positionMs={clip.positionMs}
            durationMs={clip.durationMs}
            waveform={source.waveform}
            onDrag={clip.previewSeek}
            onSeek={clip.seekTo}
          />
          {upload ? (
            <UploadProgress {...upload} color='bubbleLink' />
          ) : (
            <Pressable
              aria-label={t('audio.speedLabel', { rate: clip.rate })}
              hitSlop={getHitSlop(24)}
              isRepeatable
              onPress={clip.cycleRate}
              className={mergeClassNames('min-w-9 items-center rounded-full px-1.5 py-1', CARD_CLASSES[direction])}
            >
              <Text variant='caption' className='font-semibold'>
                {t('audio.speed', { rate: clip.rate })}
              </Text>
            </Pressable>
          )}
        </View>
        <View className='flex-row flex-wrap items-center justify-between gap-x-2'>
          <Text variant='caption' color='bubbleMetadata' hasTabularDigits className='font-normal'>
            {clip.positionMs > 0 ? t('audio.position', { position: formatTimer(clip.positionMs), duration }) : duration}
          </Text>
          {metadata}
        </View>
      </View>
    </View>
  )
}
