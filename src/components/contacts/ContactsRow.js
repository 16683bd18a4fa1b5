import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../global/formatters.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { useContactCountsQuery } from './api.js';

export function ContactsRow() {
  const navigation = useNavigation();
  const { contactCount, receivedRequestCount } = useContactCountsQuery().data ?? {};
  return (
    <ListRow
      icon="account-multiple-outline"
      title="Contacts"
      value={contactCount}
      accessory={
        receivedRequestCount > 0 && <Badge label={formatCount(receivedRequestCount, 'request')} />
      }
      onPress={() => navigation.navigate('Contacts')}
    />
  );
}
