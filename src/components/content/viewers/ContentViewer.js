import { ModelViewer } from './ModelViewer.js';
import { SlidesViewer } from './SlidesViewer.js';
import { VideoViewer } from './VideoViewer.js';
import { ZoomableImage } from './ZoomableImage.js';

/** Fills its parent with the viewer for the type of a `useContentItem` item. */
export function ContentViewer({ item, pageIndex, onPageChange }) {
  switch (item.type) {
    case 'model':
      return <ModelViewer item={item} />;
    case 'video':
      return <VideoViewer key={item.id} item={item} />;
    case 'slides':
      return <SlidesViewer item={item} pageIndex={pageIndex} onPageChange={onPageChange} />;
    default:
      return (
        <ZoomableImage
          url={item.fileUrl}
          aspectRatio={item.width / item.height}
          label={item.title}
        />
      );
  }
}
