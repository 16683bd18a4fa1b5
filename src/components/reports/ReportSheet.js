import { REPORT_NOTE_LENGTH } from '@rotunda/protocol/safety.js';
import { Button } from '../ui/Button.js';
import { FieldError } from '../ui/FieldError.js';
import { ListGroup } from '../ui/ListGroup.js';
import { RadioRow } from '../ui/RadioRow.js';
import { Sheet } from '../ui/Sheet.js';
import { TextField } from '../ui/TextField.js';
import { REPORT_KINDS, REPORT_REASON_LABELS } from './reportLabels.js';
import { useReportForm } from './useReportForm.js';

export function ReportSheet({
  kind,
  targetId,
  title = `Report this ${REPORT_KINDS[kind].noun}`,
  visible,
  onClose,
}) {
  const { form, confirmClose } = useReportForm({ kind, targetId }, onClose);
  const footer = (
    <>
      <FieldError message={form.errors.reason ?? form.submitError} />
      <Button label="Send report" loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={title}
      subtitle="An admin or the Rotunda team gets a copy to review, without your name."
      footer={footer}
      onClose={confirmClose}
    >
      <ListGroup role="radiogroup" aria-label="Reason">
        {Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => (
          <RadioRow
            key={reason}
            title={label}
            selected={form.values.reason === reason}
            onPress={() => form.setValue('reason', reason)}
          />
        ))}
      </ListGroup>
      <TextField
        multiline
        label="Note (optional)"
        placeholder="What happened?"
        maxCharacters={REPORT_NOTE_LENGTH.max}
        {...form.getFieldProps('note')}
      />
    </Sheet>
  );
}
