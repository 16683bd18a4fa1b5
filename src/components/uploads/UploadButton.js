import { Button } from '../ui/Button.js';
import { UploadSheets } from './UploadSheets.js';
import { useUploadFlow } from './useUploadFlow.js';

export function UploadButton() {
  const flow = useUploadFlow();
  return (
    <>
      <Button pill variant="onBrand" icon="upload" label="Upload" onPress={() => flow.openFlow()} />
      <UploadSheets flow={flow} />
    </>
  );
}
