import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../global/formatters.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { useSummaryQuery } from './api.js';
import { countWaitingRequests } from './requestQueues.js';

/** The Profile row that opens the screens of an admin or an operator. */
export function ManageRow({ managerRole, icon, title }) {
  const navigation = useNavigation();
  const { data: summary } = useSummaryQuery(managerRole);
  const requestCount = summary ? countWaitingRequests(summary) : 0;
  return (
    <ListRow
      icon={icon}
      title={title}
      accessory={requestCount > 0 && <Badge label={formatCount(requestCount, 'request')} />}
      onPress={() => navigation.navigate('Manage', { role: managerRole })}
    />
  );
}
