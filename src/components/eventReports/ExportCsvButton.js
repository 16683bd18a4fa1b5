import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../global/services.js';
import { Button } from '../ui/Button.js';
import { useToast } from '../ui/useToast.js';
import { fetchAttendanceCsv } from './api.js';
import { getCsvFileName } from './reportText.js';

export function ExportCsvButton({ eventId, title }) {
  const { shareSheet } = useServices();
  const { showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      shareSheet.shareFile({
        fileName: getCsvFileName(title),
        mimeType: 'text/csv',
        bytes: await fetchAttendanceCsv(eventId),
      }),
    onError: showError,
  });
  return (
    <Button
      icon="export-variant"
      label="Export attendance CSV"
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}
