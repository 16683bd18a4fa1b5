import { formatDayAndTime } from '../../global/formatters.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ListRow } from '../ui/ListRow.js';
import { PagedList } from '../ui/PagedList.js';
import { useAdministrationList } from './api.js';
import { describeAuditEntry } from './describeAuditEntry.js';

function renderEntry({ item: entry }) {
  const { icon, tone, text } = describeAuditEntry(entry);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={text}
      titleLineCount={0}
      subtitle={formatDayAndTime(entry.createdAt)}
    />
  );
}

export function AuditLogList({ role }) {
  return (
    <PagedList
      query={useAdministrationList('/audit-log', { role })}
      renderItem={renderEntry}
      errorTitle="The audit log didn't load"
      empty={
        <EmptyState
          icon="history"
          title="Nothing has changed yet"
          message="Changes to members, tiers and roles are recorded here."
        />
      }
    />
  );
}
