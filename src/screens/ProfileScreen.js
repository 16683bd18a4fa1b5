import { OrganisationSection } from '../components/organisation/OrganisationSection.js';
import { ReceivedInvitations } from '../components/organisation/ReceivedInvitations.js';
import { AccountSection } from '../components/profile/AccountSection.js';
import { PhoneSection } from '../components/profile/PhoneSection.js';
import { ProfileHeader } from '../components/profile/ProfileHeader.js';
import { SafetySection } from '../components/profile/SafetySection.js';
import { SpacesSection } from '../components/profile/SpacesSection.js';
import { TabScreen } from '../components/ui/TabScreen.js';

export function ProfileScreen() {
  return (
    <TabScreen header={<ProfileHeader />}>
      <ReceivedInvitations />
      <SpacesSection />
      <OrganisationSection />
      <PhoneSection />
      <SafetySection />
      <AccountSection />
    </TabScreen>
  );
}
