import { isRemovableKind } from '@rotunda/protocol/safety.js';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../../global/formatters.js';
import { colors, spacing } from '../../global/theme.js';
import { AccountRow } from '../administration/AccountRow.js';
import { REPORT_KINDS, REPORT_REASON_LABELS } from '../reports/reportLabels.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';
import { ReportEvidence } from './ReportEvidence.js';
import { useReportResolution } from './useReportResolution.js';

export function ReportCard({ report }) {
  const { label, icon } = REPORT_KINDS[report.kind];
  const badge = <Badge label={label} />;
  const details = [report.sessionTitle, formatDayAndTime(report.createdAt)];

  return (
    <ListGroup>
      {report.reportedUser ? (
        <AccountRow account={report.reportedUser} accessory={badge} />
      ) : (
        <ListRow icon={icon} title="Plaza guide" subtitle="Built into Rotunda" accessory={badge} />
      )}
      <View style={styles.body}>
        <View>
          <Text variant="label" color={colors.error}>
            {REPORT_REASON_LABELS[report.reason]}
          </Text>
          <Text variant="metadata">{details.filter(Boolean).join(' · ')}</Text>
        </View>
        <ReportEvidence report={report} />
        {report.note !== '' && <Text variant="caption">Note: {report.note}</Text>}
        <ResolutionButtons report={report} />
      </View>
    </ListGroup>
  );
}

function ResolutionButtons({ report }) {
  const resolution = useReportResolution(report);
  const buttonProps = { pill: true, disabled: resolution.isPending };
  return (
    <View style={styles.buttons}>
      <Button
        {...buttonProps}
        variant="outline"
        label="Dismiss"
        onPress={resolution.confirmDismissal}
      />
      {isRemovableKind(report.kind) && (
        <Button
          {...buttonProps}
          variant="dangerOutline"
          label="Remove"
          onPress={resolution.confirmRemoval}
        />
      )}
      {report.reportedUser && (
        <Button
          {...buttonProps}
          variant="danger"
          label="Suspend"
          onPress={resolution.confirmSuspension}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.small, paddingHorizontal: spacing.medium, paddingBottom: spacing.small },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.small,
  },
});
