import { useRoute } from '@react-navigation/native';
import { AuditLogList } from '../components/administration/AuditLogList.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function AuditLogScreen() {
  const { role } = useRoute().params;
  return (
    <StackScreen title="Audit log" subtitle="Who changed what, and when" scroll={false}>
      <AuditLogList role={role} />
    </StackScreen>
  );
}
