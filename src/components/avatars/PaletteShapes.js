import { Path } from 'react-native-svg';

/**
 * Draws SVG paths whose `fill` and `stroke` are colour names of the avatar palettes.
 *
 * @param {object} props
 * @param {{ path: string, fill?: string, stroke?: string, strokeWidth?: number, opacity?: number }[]} [props.shapes]
 * @param {Record<string, string>} props.colors The result of `getAvatarColors`.
 */
export function PaletteShapes({ shapes = [], colors }) {
  return shapes.map(({ path, fill, stroke, strokeWidth, opacity }, shapeIndex) => (
    <Path
      key={shapeIndex}
      d={path}
      fill={colors[fill] ?? 'none'}
      stroke={colors[stroke]}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  ));
}
