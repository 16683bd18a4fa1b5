import { COMMUNITY_RULES, SAFETY_TOOLS } from '../components/communityRules/communityRules.js';
import { RuleSection } from '../components/communityRules/RuleSection.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function CommunityRulesScreen() {
  return (
    <StackScreen title="Community rules" subtitle="For every plaza, session and event">
      <RuleSection title="What we expect" rules={COMMUNITY_RULES} />
      <RuleSection title="If someone breaks them" rules={SAFETY_TOOLS} tone="error" />
    </StackScreen>
  );
}
