import { useState } from 'react';
import { formatCount, formatMinutes } from '../../global/formatters.js';
import { sizes } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { PollCard } from '../polls/PollCard.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { IconTile } from '../ui/IconTile.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 50;

export function PollResults({ polls }) {
  if (polls.length === 0) return null;
  return (
    <Section title={`Polls · ${polls.length}`}>
      {polls.map((poll) => (
        <PollCard key={poll.id} poll={poll} />
      ))}
    </Section>
  );
}

export function QuestionResults({ questions }) {
  const renderRow = ({ id, text, authorName, upvoteCount, isAnswered }) => (
    <ListRow
      key={id}
      title={text}
      titleLineCount={0}
      subtitle={`${authorName} · ${formatCount(upvoteCount, 'upvote')}`}
      accessory={
        isAnswered ? (
          <Badge tone="success" label="Answered" />
        ) : (
          <Badge tone="warning" label="Open" />
        )
      }
    />
  );
  return <ExpandableSection title="Questions" items={questions} renderRow={renderRow} />;
}

export function AttendeeResults({ attendees }) {
  const renderRow = ({ id, displayName, avatar, email, isHost, minuteCount }) => (
    <ListRow
      key={id}
      leading={
        avatar ? (
          <AvatarPortrait avatar={avatar} size={sizes.portrait} />
        ) : (
          <IconTile icon="account-off-outline" tone="neutral" />
        )
      }
      title={displayName}
      titleAccessory={isHost && <Badge label="Host" />}
      subtitle={email}
      value={formatMinutes(minuteCount)}
    />
  );
  return <ExpandableSection title="People" items={attendees} renderRow={renderRow} />;
}

function ExpandableSection({ title, items, renderRow }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} · ${items.length}`}>
      <ListGroup>{items.slice(0, rowCount).map(renderRow)}</ListGroup>
      {items.length > rowCount && (
        <Button
          variant="text"
          label={`Show more ${title.toLowerCase()}`}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
