import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../global/theme.js';
import { BottomInsetContext } from '../../ui/contentInset.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { ActivityBar } from '../activity/ActivityBar.js';
import { useWorldExtensions } from '../ExtensionPoint.js';
import { PeopleTab } from './PeopleTab.js';
import { PlacesTab } from './PlacesTab.js';
import { PositionBar } from './PositionBar.js';

const PEOPLE_TAB = { id: 'people', label: 'People' };
const PLACES_TAB = { id: 'places', label: 'Places', Component: PlacesTab };

/** What list view shows instead of the scene. */
export function ListPanel() {
  const tabs = [PEOPLE_TAB, ...useWorldExtensions('listTabs'), PLACES_TAB];
  const [tabId, setTabId] = useState(PEOPLE_TAB.id);
  const selectedTab = tabs.find(({ id }) => id === tabId);

  return (
    <View role="region" aria-label="List view" style={styles.panel}>
      <PositionBar />
      <SegmentedControl
        label="Session"
        options={tabs.map(({ id, label }) => ({ value: id, label }))}
        value={tabId}
        onChange={setTabId}
        style={styles.tabs}
      />
      <BottomInsetContext value={sizes.screenPadding}>
        {selectedTab === PEOPLE_TAB ? (
          <PeopleTab />
        ) : (
          <ScrollView key={tabId} contentContainerStyle={styles.sections}>
            <selectedTab.Component />
          </ScrollView>
        )}
      </BottomInsetContext>
      <ActivityBar />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  tabs: { marginHorizontal: sizes.screenPadding, marginBottom: spacing.tiny },
  sections: { gap: spacing.large, padding: sizes.screenPadding, paddingTop: spacing.medium },
});
