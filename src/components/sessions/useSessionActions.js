import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BanListSheet } from '../bans/BanListSheet.js';
import { InviteSheet } from '../invites/InviteSheet.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { SessionSummary } from './SessionSummary.js';
import { useEndSession } from './useEndSession.js';

/** `openActions(session)` offers the host's actions outside World view. The caller renders `sheets`. */
export function useSessionActions() {
  const navigation = useNavigation();
  const confirmEnd = useEndSession();
  const [session, setSession] = useState(null);
  const [openSheetName, setOpenSheetName] = useState(null);

  function openActions(selectedSession) {
    setSession(selectedSession);
    setOpenSheetName('actions');
  }

  function getSheetProps(sheetName) {
    return { visible: openSheetName === sheetName, onClose: () => setOpenSheetName(null) };
  }

  const actions = [
    {
      label: 'Invite people',
      icon: 'account-plus-outline',
      onPress: () => setOpenSheetName('invites'),
    },
    {
      label: 'Settings',
      icon: 'cog-outline',
      onPress: () => navigation.navigate('SessionSettings', { sessionId: session.id }),
    },
    {
      label: 'Removed people',
      icon: 'account-cancel-outline',
      onPress: () => setOpenSheetName('bans'),
    },
    {
      label: 'End session',
      icon: 'stop-circle-outline',
      destructive: true,
      onPress: () => confirmEnd(session),
    },
  ];

  const sheets = session && (
    <>
      <ActionSheet
        accessibilityLabel={session.title}
        actions={actions}
        {...getSheetProps('actions')}
      >
        <SessionSummary session={session} />
      </ActionSheet>
      <InviteSheet session={session} {...getSheetProps('invites')} />
      <BanListSheet sessionId={session.id} {...getSheetProps('bans')} />
    </>
  );
  return { openActions, sheets };
}
