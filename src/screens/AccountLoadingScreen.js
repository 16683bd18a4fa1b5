import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { ErrorState } from '../components/ui/ErrorState.js';
import { Logo } from '../components/ui/Logo.js';
import { clearAccessToken } from '../data/accessToken.js';
import { colors, sizes, spacing } from '../global/theme.js';

/** Shows when there is an access token but no cached user, until `query` has loaded one. */
export function AccountLoadingScreen({ query }) {
  return (
    <View style={styles.screen}>
      <Logo size={sizes.portraitLarge} />
      {query.error ? (
        <>
          <Card padded={false} style={styles.card}>
            <ErrorState
              error={query.error}
              title="Your account didn't load"
              offlineTitle="Rotunda needs a connection"
              onRetry={query.refetch}
            />
          </Card>
          <Button
            pill
            variant="onBrandOutline"
            label="Back to sign-in"
            onPress={clearAccessToken}
          />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.onBrand} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.extraLarge,
    padding: sizes.screenPadding,
    backgroundColor: colors.brand,
  },
  card: { alignSelf: 'stretch' },
});
