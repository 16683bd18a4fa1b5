import { useState } from 'react';
import { getErrorMessage } from '../../../data/apiError.js';
import { ActionSheet } from '../../ui/ActionSheet.js';
import { Banner } from '../../ui/Banner.js';
import { useToast } from '../../ui/useToast.js';
import { useEditor } from '../editorContext.js';

/** Asks which version to keep. The banner reopens the question after it is dismissed. */
function ConflictNotice() {
  const { saver, updateDocument } = useEditor();
  const { showError } = useToast();
  const [isAsking, setIsAsking] = useState(true);
  const actions = [
    {
      icon: 'cellphone',
      label: 'Keep my version',
      subtitle: 'Replaces the changes made elsewhere',
      onPress: () => saver.keepLocalDocument().catch(showError),
    },
    {
      icon: 'cloud-download-outline',
      label: 'Use the other version',
      subtitle: 'Undo brings yours back until you close the editor',
      onPress: () => saver.keepServerDocument().then(updateDocument, showError),
    },
  ];
  return (
    <>
      <Banner
        floating
        tone="error"
        icon="source-branch"
        message="There are two versions."
        actionLabel="Choose"
        onAction={() => setIsAsking(true)}
      />
      <ActionSheet
        visible={isAsking}
        title="Which version do you want to keep?"
        subtitle="This world was changed on another phone."
        actions={actions}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** Explains why the server does not have the latest changes. */
export function SaveNotice() {
  const { saver, saveState } = useEditor();
  switch (saveState.status) {
    case 'offline':
      return (
        <Banner floating icon="cloud-off-outline" message="Changes are saved on this phone." />
      );
    case 'refused':
      return (
        <Banner
          floating
          tone="error"
          message={getErrorMessage(saveState.error)}
          actionLabel="Retry"
          onAction={saver.attemptSave}
        />
      );
    case 'conflict':
      return <ConflictNotice />;
    default:
      return null;
  }
}
