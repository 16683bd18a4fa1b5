import { colors } from '../../global/theme.js';
import { selectIsBlocked } from './blockState.js';

const BLOCKED_STATUS = { icon: 'cancel', label: 'Blocked', color: colors.error, isSubtitle: true };

export function getBlockStatus({ userId }, worldState) {
  return selectIsBlocked(worldState, userId) ? BLOCKED_STATUS : null;
}
