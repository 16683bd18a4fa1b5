import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme.js';
import { useIsTextLarge } from './useIsTextLarge.js';

/** Lays its children out in `columnCount` equal columns, or half as many with large text. */
export function Grid({ columnCount = 2, gap = spacing.small, children }) {
  const shownColumnCount = useIsTextLarge() ? Math.ceil(columnCount / 2) : columnCount;
  const cellStyle = { width: `${Math.floor(10_000 / shownColumnCount) / 100}%`, padding: gap / 2 };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cellStyle}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
