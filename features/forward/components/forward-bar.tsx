import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { MediaThumbnail } from '@/features/media/components/media-thumbnail'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'
import { MAX_CAPTION_LENGTH, MAX_TEXT_LENGTH, type Message } from '@/features/messages/schemas/message.schema'
import { useErrorMessage } from '@/hooks/use-error-message'
import { useFormatter } from '@/hooks/use-formatter'
import { isApiError } from '@/lib/network/api-error'
import { countCharacters } from '@/lib/text/text-length'

import type { ForwardStatus } from '../hooks/use-forward'

const THUMBNAIL_SIZE_DP = 44

interface ForwardPreviewProps extends Omit<ForwardStatus, 'error'> {
  message: Message
  onRemoveCaption: () => void
}

function ForwardPreview({ message, isPending, downloadProgress, onRemoveCaption }: ForwardPreviewProps): ReactElement {
  const { t } = useTranslation('forward')
  const preview = useMessagePreview(message)

  return (
    <View className='overflow-hidden rounded-xl bg-surface-muted'>
      <View className='min-h-11 flex-row items-center gap-1.5 p-2'>
        {message.media && <MediaThumbnail source={message.media} size={THUMBNAIL_SIZE_DP} className='rounded-lg' />}
        <View className='flex-1 px-1'>
          {message.type === 'file' && message.media?.fileName ? (
            <Text variant='heading' numberOfLines={1}>
              {message.media.fileName}
            </Text>
          ) : null}
          <Text variant='footnote' numberOfLines={2}>
            {preview}
          </Text>
        </View>
        {message.media && message.body && !isPending ? (
          <IconButton icon='backspace-outline' iconSize={22} label={t('removeCaption')} onPress={onRemoveCaption} />
        ) : null}
      </View>
      {downloadProgress !== null && (
        <View
          role='progressbar'
          aria-label={t('downloading')}
          className='absolute bottom-0 start-0 h-1 bg-action-fill'
          style={{ width: `${downloadProgress * 100}%` }}
        />
      )}
    </View>
  )
}

interface ForwardBarProps extends ForwardPreviewProps, ForwardStatus {
  /** Empty while no chat is selected. */
  recipientNames: string
  onSend: () => void
}

/** What is forwarded, to whom, and the final Send. */
export function ForwardBar({ recipientNames, error, onSend, ...previewProps }: ForwardBarProps): ReactElement {
  const { t } = useTranslation(['forward', 'common'])
  const insets = useSafeAreaInsets()
  const getErrorMessage = useErrorMessage()
  const { formatNumber } = useFormatter()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const hasRecipients = recipientNames !== ''
  const { body, media } = previewProps.message
  const maxLength = media ? MAX_CAPTION_LENGTH : MAX_TEXT_LENGTH
  const isTooLong = countCharacters(body?.trim() ?? '') > maxLength

  return (
    <View className='border-t border-separator bg-surface' style={{ paddingBottom: insets.bottom }}>
      <View className='gap-2.5 px-4 py-3'>
        {/* On a short phone, the preview and the keyboard together would leave no room for the list. */}
        {!isKeyboardVisible && <ForwardPreview {...previewProps} />}
        {isTooLong && <FieldError message={t('tooLong', { limit: formatNumber(maxLength) })} />}
        {error && <FieldError message={isApiError(error, 'offline') ? t('offlineFile') : getErrorMessage(error)} />}
        <View className='flex-row items-center gap-3'>
          <Text variant='preview' color={hasRecipients ? 'text' : 'textMuted'} aria-live='polite' className='flex-1'>
            {hasRecipients ? t('recipients', { names: recipientNames }) : t('noRecipients')}
          </Text>
          <Button
            icon='send'
            label={t('common:actions.send')}
            isDisabled={!hasRecipients || isTooLong}
            isLoading={previewProps.isPending}
            onPress={onSend}
          />
        </View>
      </View>
    </View>
  )
}
