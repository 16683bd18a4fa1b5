import { ApiError } from '../../../data/apiError.js';
import { updateContent } from '../../content/api.js';
import { playHaptic } from '../../ui/haptics.js';
import { useCloseScreen } from '../../ui/useCloseScreen.js';
import { useConfirm } from '../../ui/useConfirm.js';
import { useForm } from '../../ui/useForm.js';
import { useToast } from '../../ui/useToast.js';
import { publishLocation, sendCover } from '../api.js';
import { useEditor } from '../editorContext.js';

const AUDIENCES = { org: 'your organisation', public: 'everyone on Rotunda' };

/** Saves, publishes and closes the editor. It offers to resolve the refusals that the user can. */
export function usePublishForm(cover) {
  const closeScreen = useCloseScreen();
  const editor = useEditor();
  const confirm = useConfirm();
  const { showToast } = useToast();

  /** Resolves to false when the user keeps the items as they are. */
  async function widenContent(error, scope) {
    const { narrowerItems } = error.details;
    const foreignItem = narrowerItems.find(({ canChangeScope }) => !canChangeScope);
    if (foreignItem) {
      const message = `Only its owner can share “${foreignItem.title}” with ${AUDIENCES[scope]}. Ask them, or remove it.`;
      throw new ApiError({ code: error.code, message });
    }
    const isConfirmed = await confirm({
      title: 'Share the content too?',
      message: `${error.message} To publish, share ${narrowerItems.length === 1 ? 'it' : 'them'} with ${AUDIENCES[scope]}.`,
      confirmLabel: 'Share and publish',
    });
    if (!isConfirmed) return false;
    await Promise.all(narrowerItems.map(({ id }) => updateContent(id, { scope })));
    return true;
  }

  function confirmEndingUses(error) {
    return confirm({
      title: 'Change who can visit?',
      message: `${error.message} Changing who can visit ends that for everyone there.`,
      confirmLabel: 'Publish anyway',
      destructive: true,
    });
  }

  /** Resolves to whether the location was published. */
  async function requestPublication(options) {
    try {
      await publishLocation(editor.locationId, options);
      return true;
    } catch (error) {
      if (error.details?.narrowerItems) {
        return (await widenContent(error, options.scope)) && requestPublication(options);
      }
      if (error.code !== 'in_use') throw error;
      return (
        (await confirmEndingUses(error)) && requestPublication({ ...options, confirmed: true })
      );
    }
  }

  async function publishDraft({ scope, usesNewCover }) {
    const revision = await editor.saver.flushChanges();
    if (cover && usesNewCover) await sendCover(editor.locationId, cover.formPart);
    if (!(await requestPublication({ scope, revision }))) return;
    playHaptic('success');
    showToast(`${editor.document.name} is published`, { tone: 'success' });
    closeScreen();
  }

  return useForm({
    initialValues: { scope: editor.scope, usesNewCover: true },
    onSubmit: publishDraft,
  });
}
