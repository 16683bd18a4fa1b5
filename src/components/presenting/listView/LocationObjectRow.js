import { CONTENT_TYPES } from '../../content/contentLabels.js';
import { ListRow } from '../../ui/ListRow.js';
import { Thumbnail } from '../../ui/Thumbnail.js';
import { useObjectActions } from '../objects/useObjectActions.js';

/** A `text` or `content` object of the location's layout. */
export function LocationObjectRow({ object }) {
  if (object.kind === 'content') return <ContentRow object={object} />;
  return (
    <ListRow
      title={object.text}
      titleLineCount={0}
      subtitle="Sign"
      leading={<Thumbnail icon="sign-text" />}
    />
  );
}

function ContentRow({ object }) {
  const { item, title, icon, openObject } = useObjectActions(object);
  return (
    <ListRow
      title={title}
      subtitle={item && CONTENT_TYPES[item.type].label}
      leading={<Thumbnail imageUrl={item?.thumbnailUrl} icon={icon} />}
      onPress={openObject}
    />
  );
}
