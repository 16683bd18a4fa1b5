import { StyleSheet, View } from 'react-native';
import { Card } from './Card.js';

/** A card of ListRows. */
export function ListGroup({ children, ...viewProps }) {
  return (
    <Card padded={false} {...viewProps}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Each row draws a separator above itself. This clips the first one.
  rows: { marginTop: -1 },
});
