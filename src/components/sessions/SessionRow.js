import { sizes } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { Thumbnail } from '../ui/Thumbnail.js';
import { VISIBILITIES, describeSession } from './sessionText.js';

/** A session with its Join button, which `action` follows. `joinFlow` is from `useJoinFlow`. */
export function SessionRow({ session, joinFlow, action, children }) {
  const { mark } = VISIBILITIES[session.visibility];
  return (
    <ListRow
      leading={<Thumbnail imageUrl={session.location.coverUrl} />}
      title={session.title}
      titleAccessory={mark && <Icon name={mark.icon} label={mark.label} size={sizes.iconSmall} />}
      subtitle={describeSession(session)}
      trailing={
        <>
          <Button
            pill
            variant="tint"
            label="Join"
            accessibilityLabel={`Join ${session.title}`}
            loading={joinFlow.isJoining(session)}
            onPress={() => joinFlow.startJoin(session)}
          />
          {action}
        </>
      }
    >
      {children}
    </ListRow>
  );
}
