import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit'

import { useIsRtl } from '@/hooks/use-is-rtl'

import { getSourceKey, type MediaSource } from '../../schemas/media.schema'
import { getMediaType, isImageOrVideo } from '../../utils/media-type'
import { DarkOverlay } from '../dark-overlay'
import { ImageStatus } from './file-status'
import { VideoStage } from './video-stage'
import { ViewerPage } from './viewer-page'
import { ViewerPager } from './viewer-pager'
import { ViewerToolbar } from './viewer-toolbar'

/** The current page and one on each side. */
const RENDERED_PAGE_COUNT = 3

interface MediaViewerProps {
  openedSource: MediaSource
  getSources: () => MediaSource[]
  /** Returns the source that has replaced a page's source since the viewer opened, if there is one. */
  findReplacement?: (source: MediaSource) => MediaSource | undefined
  /** Adds a button for the current page to the toolbar. */
  renderAction?: (source: MediaSource) => ReactNode
  onClose: () => void
}

/** A library item that was sent twice has one page. */
function createPages(openedSource: MediaSource, sources: MediaSource[]): MediaSource[] {
  const viewableSources = sources.filter((source) => isImageOrVideo(source.mime))
  const sourcesByKey = new Map([...viewableSources, openedSource].map((source) => [getSourceKey(source), source]))
  return [...sourcesByKey.values()]
}

function renderPage(source: MediaSource): ReactElement {
  return <ViewerPage source={source} />
}

function ViewerContent({
  openedSource,
  getSources,
  findReplacement,
  renderAction,
  onClose
}: MediaViewerProps): ReactElement {
  // Fixed at opening, so that an arriving message does not shift the pages.
  const [initialPages] = useState(() => createPages(openedSource, getSources()))
  const pages = initialPages.map((page) => findReplacement?.(page) ?? page)
  const initialIndex = initialPages.indexOf(openedSource)
  const [index, setIndex] = useState(initialIndex)
  const [areControlsHidden, setAreControlsHidden] = useState(false)
  const galleryRef = useRef<GalleryRefType>(null)
  const isRtl = useIsRtl()

  const source = pages[index] ?? openedSource
  const isImage = getMediaType(source.mime) === 'image'

  return (
    <>
      <Gallery
        ref={galleryRef}
        data={pages}
        keyExtractor={getSourceKey}
        renderItem={renderPage}
        initialIndex={initialIndex}
        windowSize={RENDERED_PAGE_COUNT}
        rtl={isRtl}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onTap={() => setAreControlsHidden((areHidden) => !areHidden)}
        onSwipe={(direction) => direction === 'down' && onClose()}
      />
      {isImage ? (
        <ImageStatus source={source} />
      ) : (
        <VideoStage key={index} source={source} shouldAutoplay={index === initialIndex} />
      )}
      {!(isImage && areControlsHidden) && (
        <>
          <ViewerToolbar source={source} extraAction={renderAction?.(source)} onClose={onClose} />
          <ViewerPager
            index={index}
            pageCount={pages.length}
            onSelect={(target) => galleryRef.current?.setIndex(target)}
          />
        </>
      )}
    </>
  )
}

export function MediaViewer(props: MediaViewerProps): ReactElement {
  return (
    <DarkOverlay onClose={props.onClose}>
      <ViewerContent {...props} />
    </DarkOverlay>
  )
}
