import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../../data/currentUser.js';
import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { AccountRow } from '../administration/AccountRow.js';
import { useSignOut } from '../auth/useSignOut.js';
import { Button } from '../ui/Button.js';
import { IconTile } from '../ui/IconTile.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Logo } from '../ui/Logo.js';
import { Panel } from '../ui/Panel.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { Text } from '../ui/Text.js';

/** The screen of an account that cannot use the app: why, then `actions` and "Sign out". */
export function AccountStatusFrame({ icon, tone, title, message, actions }) {
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const { confirmSignOut, isSigningOut } = useSignOut();
  const footer = (
    <>
      {actions}
      <Button variant="outline" label="Sign out" loading={isSigningOut} onPress={confirmSignOut} />
    </>
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.large }]}>
        <Logo withName />
      </View>
      <Panel style={styles.panel}>
        <ScrollBody footer={footer} contentStyle={styles.content}>
          <IconTile icon={icon} tone={tone} size={sizes.portraitLarge} style={styles.icon} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text align="center" color={colors.secondary}>
            {message}
          </Text>
          <ListGroup>
            <AccountRow account={user} />
          </ListGroup>
        </ScrollBody>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  header: { alignItems: 'center', paddingBottom: spacing.extraLarge },
  panel: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  icon: { alignSelf: 'center', borderRadius: radii.pill },
});
