import { isRemovableKind } from '@rotunda/protocol/safety.js';
import { getAccountName } from '../../global/formatters.js';
import { ADMINISTRATION_RESOURCE } from '../administration/api.js';
import { resolveReport } from '../reports/api.js';
import { REPORT_KINDS } from '../reports/reportLabels.js';
import { createSuspensionQuestion } from '../suspensions/useSuspensionActions.js';
import { useAction } from '../ui/useAction.js';

export function useReportResolution(report) {
  const { runAction, pendingKey } = useAction([ADMINISTRATION_RESOURCE]);
  const { noun } = REPORT_KINDS[report.kind];

  function confirmResolution(action, question, successMessage) {
    const sendRequest = () => resolveReport(report.id, action);
    runAction({ key: report.id, question, sendRequest, successMessage });
  }

  function confirmDismissal() {
    const question = {
      title: 'Dismiss this report?',
      message: "Nothing is removed, and you can't open the report again.",
      confirmLabel: 'Dismiss report',
    };
    confirmResolution('dismiss', question, 'Report dismissed.');
  }

  function confirmRemoval() {
    const question = {
      title: `Remove this ${noun}?`,
      message: "It disappears for everyone, and can't be brought back.",
      confirmLabel: `Remove ${noun}`,
      destructive: true,
    };
    confirmResolution('remove', question, `The ${noun} was removed.`);
  }

  function confirmSuspension() {
    const name = getAccountName(report.reportedUser);
    const question = createSuspensionQuestion(name);
    if (isRemovableKind(report.kind)) question.message += ` The ${noun} is removed for good.`;
    confirmResolution('suspend', question, `${name} is suspended.`);
  }

  return {
    confirmDismissal,
    confirmRemoval,
    confirmSuspension,
    isPending: pendingKey === report.id,
  };
}
