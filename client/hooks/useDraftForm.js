import { useEffect, useState } from "react";
import { loadDraft, removeDraft, saveDraft } from "../stores/drafts";
import { showErrorToast } from "../utils/toast";
import { useSaveForm } from "./useSaveForm";

/**
 * `useSaveForm` with its values stored under `draftKey` on each change and restored on mount.
 * Render the fields once `isReady`. `defaultValues` is JSON and is read once, so a record that
 * changes while the editor is open never overwrites its text. `onSaved` runs after the
 * record is saved and its draft is removed. A `draftKey` that ends with a record's id is removed with that record.
 */
export const useDraftForm = ({
  draftKey,
  schema,
  defaultValues,
  onSave,
  onSaved,
  onInvalid,
}) => {
  const [initialValues] = useState(defaultValues);
  const [isReady, setIsReady] = useState(false);
  const [hasRestoredDraft, setHasRestoredDraft] = useState(false);

  const { form, handleSave, isSaving } = useSaveForm({
    schema,
    defaultValues,
    onInvalid,
    onSave: async (values) => {
      await onSave(values);
      await removeDraft(draftKey);
      onSaved(values);
    },
  });
  const { reset, subscribe } = form;

  useEffect(() => {
    loadDraft(draftKey)
      .then((draft) => {
        if (draft) {
          reset(draft, { keepDefaultValues: true });
          setHasRestoredDraft(true);
        }
      })
      .catch(() => showErrorToast("Your draft couldn't be opened."))
      .finally(() => setIsReady(true));
  }, [draftKey, reset]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const snapshot = JSON.stringify(values);
        const write =
          snapshot === JSON.stringify(initialValues)
            ? removeDraft(draftKey)
            : saveDraft(draftKey, JSON.parse(snapshot));
        write.catch(() =>
          showErrorToast(
            "Your draft couldn't be saved. Keep this screen open.",
          ),
        );
      },
    });
  }, [draftKey, initialValues, isReady, subscribe]);

  const discardDraft = () => {
    reset(initialValues);
    setHasRestoredDraft(false);
  };

  return {
    form,
    handleSave,
    isSaving,
    isReady,
    hasRestoredDraft,
    discardDraft,
  };
};
