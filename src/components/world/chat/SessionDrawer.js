import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../global/theme.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { useWorldExtensions } from '../ExtensionPoint.js';
import { useWorldSelector } from '../worldContext.js';
import { ChatTab } from './ChatTab.js';
import { CHAT_TAB_ID, useDrawer } from './DrawerProvider.js';

const DRAWER_HEIGHT = 400;

export function SessionDrawer({ chatForm, questionForm }) {
  const { openTabId, openDrawer, closeDrawer } = useDrawer();
  return (
    <Sheet
      visible={openTabId !== null}
      accessibilityLabel="Chat"
      dimmed={false}
      scroll={false}
      height={DRAWER_HEIGHT}
      onClose={closeDrawer}
    >
      <DrawerTabs
        tabId={openTabId}
        chatForm={chatForm}
        questionForm={questionForm}
        onChangeTab={openDrawer}
      />
    </Sheet>
  );
}

function DrawerTabs({ tabId, chatForm, questionForm, onChangeTab }) {
  const drawerTabs = useWorldExtensions('drawerTabs');
  const extraTabs = useWorldSelector((state) =>
    drawerTabs.filter(({ isAvailable }) => isAvailable(state)),
  );
  const selectedTab = extraTabs.find(({ id }) => id === tabId);
  const options = [
    { value: CHAT_TAB_ID, label: 'Chat' },
    ...extraTabs.map(({ id, label }) => ({ value: id, label })),
  ];

  return (
    <>
      {extraTabs.length > 0 ? (
        <SegmentedControl
          label="Drawer"
          options={options}
          value={selectedTab?.id ?? CHAT_TAB_ID}
          onChange={onChangeTab}
          style={styles.header}
        />
      ) : (
        <Text role="heading" variant="heading" style={styles.header}>
          Chat
        </Text>
      )}
      {selectedTab ? (
        <selectedTab.Component questionForm={questionForm} />
      ) : (
        <ChatTab chatForm={chatForm} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: sizes.screenPadding, marginBottom: spacing.tiny },
});
