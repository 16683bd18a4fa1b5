import { colors } from '../../global/theme.js';

const RAISED_STATUS = {
  icon: 'hand-back-right',
  label: 'Hand raised',
  color: colors.warning,
  isSubtitle: true,
};

export function getHandStatus({ handRaisedAt }) {
  return handRaisedAt ? RAISED_STATUS : null;
}
