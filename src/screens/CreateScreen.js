import { hasPaidTier } from '@rotunda/protocol/permissions.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { CREATE_SEGMENTS } from '../components/create/createSegments.js';
import { SegmentedControl } from '../components/ui/SegmentedControl.js';
import { TabScreen } from '../components/ui/TabScreen.js';
import { UpgradeCard } from '../components/upgrade/UpgradeCard.js';
import { useCurrentUser } from '../data/currentUser.js';

const HEADER_PROPS = { title: 'Create', subtitle: 'Content, worlds, recordings' };

/** The route's `segment` parameter selects an entry of `CREATE_SEGMENTS`. */
export function CreateScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const user = useCurrentUser();

  if (!hasPaidTier(user)) {
    return (
      <TabScreen {...HEADER_PROPS}>
        <UpgradeCard />
      </TabScreen>
    );
  }

  const { value, Body, Action } =
    CREATE_SEGMENTS.find((segment) => segment.value === params?.segment) ?? CREATE_SEGMENTS[0];
  const toolbar = (
    <SegmentedControl
      label="What to show"
      options={CREATE_SEGMENTS}
      value={value}
      onChange={(segment) => navigation.setParams({ segment })}
    />
  );
  return (
    <TabScreen {...HEADER_PROPS} scroll={false} action={Action && <Action />} toolbar={toolbar}>
      <Body />
    </TabScreen>
  );
}
