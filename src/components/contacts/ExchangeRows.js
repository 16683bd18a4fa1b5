import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { sizes } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { useToast } from '../ui/useToast.js';
import { listContactDetails } from './cardText.js';
import { useContactActions } from './useContactActions.js';

/** The ListRows for a card's `contactState`: the next step of the exchange, or the details. */
export function ExchangeRows({ card }) {
  const actions = useContactActions(card);
  const rowProps = { chevron: false, disabled: actions.isPending };

  switch (card.contactState) {
    case 'connected':
      return listContactDetails(card.details).map((detail) => (
        <DetailRow key={detail.label} detail={detail} />
      ));
    case 'received':
      return (
        <>
          <ListRow
            icon="account-check-outline"
            tone="success"
            title="Accept contact request"
            subtitle="You each see the other's email, phone and website"
            onPress={actions.acceptRequest}
            {...rowProps}
          />
          <ListRow
            icon="close"
            tone="neutral"
            title="Decline"
            onPress={actions.declineRequest}
            {...rowProps}
          />
        </>
      );
    case 'sent':
      return (
        <ListRow
          icon="clock-outline"
          tone="warning"
          title="Request sent"
          subtitle="Nothing is shared yet"
          trailing={
            <Button
              pill
              variant="text"
              label="Withdraw"
              loading={actions.isPending}
              onPress={actions.withdrawRequest}
            />
          }
        />
      );
    default:
      return (
        <ListRow
          icon="card-account-mail-outline"
          title="Exchange contact details"
          subtitle="Email, phone and website, once you both agree"
          onPress={actions.sendRequest}
          {...rowProps}
        />
      );
  }
}

function DetailRow({ detail: { label, icon, text, url } }) {
  const { showToast } = useToast();

  async function openDetail() {
    try {
      await Linking.openURL(url);
    } catch {
      showToast('No app on this phone can open that. Copy it instead.', { tone: 'error' });
    }
  }

  async function copyDetail() {
    await setStringAsync(text);
    showToast(`${label} copied`);
  }

  return (
    <ListRow
      role="link"
      icon={icon}
      title={text}
      subtitle={label}
      onPress={openDetail}
      trailing={
        <IconButton
          icon="content-copy"
          iconSize={sizes.icon}
          label={`Copy ${label.toLowerCase()}`}
          onPress={copyDetail}
        />
      }
    />
  );
}
