import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../data/connectivity.js';
import { retryConnection } from '../../data/liveUpdates.js';
import { colors, sizes, spacing } from '../../global/theme.js';
import { Banner } from './Banner.js';
import { BottomInsetContext } from './contentInset.js';
import { HeaderTitle } from './HeaderTitle.js';
import { Panel } from './Panel.js';
import { useRefreshControl } from './useRefreshControl.js';
import { useTabBarBounds } from './useTabBarBounds.js';

/**
 * The frame of a tab: violet header, white panel and the offline banner.
 *
 * The header shows `title`, `subtitle` and `action`, or a custom `header`. By default it scrolls
 * with the padded content. With `scroll={false}` it is fixed and a PagedList fills the panel.
 * `toolbar` (a SegmentedControl, for example) comes first in the panel.
 */
export function TabScreen({
  title,
  subtitle,
  action,
  header,
  toolbar,
  scroll = true,
  onRefresh,
  offlineMessage = "You're offline.",
  children,
}) {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(onRefresh, colors.onBrand);
  const bannerBottom = useTabBarBounds().top + spacing.medium;
  const bottomInset = bannerBottom + (isOffline ? sizes.row : spacing.tiny);

  const content = (
    <>
      <View style={styles.header}>
        {header ?? (
          <View style={styles.titleRow}>
            <HeaderTitle title={title} subtitle={subtitle} />
            {action}
          </View>
        )}
      </View>
      <Panel style={[styles.panel, !scroll && styles.fill]}>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <View style={scroll ? [styles.content, { paddingBottom: bottomInset }] : styles.fill}>
          <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
        </View>
      </Panel>
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.headerBackground} />
      {scroll ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {content}
        </ScrollView>
      ) : (
        content
      )}
      {isOffline && (
        <Banner
          floating
          icon="cloud-off-outline"
          message={offlineMessage}
          actionLabel="Retry"
          onAction={retryConnection}
          style={[styles.banner, { bottom: bannerBottom }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  // Shows under the status bar, and above the header during a pull to refresh.
  headerBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    backgroundColor: colors.brand,
  },
  scrollContent: { flexGrow: 1 },
  header: {
    paddingTop: spacing.medium,
    paddingHorizontal: sizes.screenPadding + spacing.tiny,
    paddingBottom: spacing.large + sizes.panelOverlap,
    backgroundColor: colors.brand,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.row,
  },
  panel: { flexGrow: 1, marginTop: -sizes.panelOverlap },
  toolbar: { gap: spacing.medium, padding: sizes.screenPadding, paddingBottom: 0 },
  content: { gap: spacing.large, padding: sizes.screenPadding },
  fill: { flex: 1 },
  banner: { position: 'absolute', left: spacing.small, right: spacing.small },
});
