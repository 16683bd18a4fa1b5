import { Rect } from 'react-native-svg';
import { radii, sizes, spacing } from '../../global/theme.js';
import { Card } from './Card.js';
import { Skeleton } from './Skeleton.js';

const PADDING = spacing.medium;
const LINE_HEIGHT = spacing.medium;
const TITLE_WIDTH_RATIO = 0.5;
const SUBTITLE_WIDTH_RATIO = 0.32;

/** A placeholder shaped like a ListGroup whose rows start with an image of `leadingSize`. */
export function ListSkeleton({ rowCount = 3, leadingSize = sizes.thumbnail }) {
  const rowHeight = leadingSize + 2 * PADDING;
  const lineProps = { x: rowHeight, height: LINE_HEIGHT, rx: radii.badge };

  function renderRow(rowIndex, width) {
    const top = rowIndex * rowHeight;
    const middle = top + rowHeight / 2;
    return [
      <Rect
        key={`image${rowIndex}`}
        x={PADDING}
        y={top + PADDING}
        width={leadingSize}
        height={leadingSize}
        rx={radii.control}
      />,
      <Rect
        key={`title${rowIndex}`}
        y={middle - LINE_HEIGHT - spacing.tiny}
        width={width * TITLE_WIDTH_RATIO}
        {...lineProps}
      />,
      <Rect
        key={`subtitle${rowIndex}`}
        y={middle + spacing.tiny}
        width={width * SUBTITLE_WIDTH_RATIO}
        {...lineProps}
      />,
    ];
  }

  return (
    <Card padded={false}>
      <Skeleton height={rowCount * rowHeight}>
        {(width) =>
          Array.from({ length: rowCount }, (_, rowIndex) => renderRow(rowIndex, width)).flat()
        }
      </Skeleton>
    </Card>
  );
}
