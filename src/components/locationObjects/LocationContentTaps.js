import { useNavigation } from '@react-navigation/native';
import { getContentSize } from '../presenting/scene/contentSize.js';
import { usePresentedItem } from '../presenting/usePresentedItem.js';
import { intersectBox } from '../world/simulation/picking.js';
import { selectLayout } from '../world/state/selectors.js';
import { useWorldSelector, useWorldTap, useWorldTapTargets } from '../world/worldContext.js';

const TARGET_KIND = 'locationContent';

function TapTarget({ object }) {
  const { item } = usePresentedItem(object.contentId);
  useWorldTapTargets(({ ray }) => [
    {
      kind: TARGET_KIND,
      contentId: object.contentId,
      distance: item && intersectBox(ray, object, getContentSize(item, object.scale)),
    },
  ]);
  return null;
}

/** An overlay that opens a location's own content full screen when it is tapped. */
export function LocationContentTaps() {
  const navigation = useNavigation();
  const { objects } = useWorldSelector(selectLayout);
  useWorldTap(TARGET_KIND, ({ contentId }) => navigation.navigate('ContentViewer', { contentId }));
  return objects
    .filter(({ kind }) => kind === 'content')
    .map((object) => <TapTarget key={object.id} object={object} />);
}
