import { useState } from "react";
import { Keyboard } from "react-native";
import * as v from "valibot";
import { Button, FormTextField, PageIntro } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSaveForm } from "../../../hooks/useSaveForm";
import { useSyncStatusStore } from "../../../stores/syncStatusStore";
import {
  joinSync,
  turnSyncOn,
  verifySyncCode,
} from "../../../stores/syncStore";
import { getErrorReason } from "../../../sync/errors";
import { syncCodeSchema } from "../../../sync/syncCode";
import ReplaceCodeDialog from "./ReplaceCodeDialog";

const formSchema = v.object({ code: syncCodeSchema });

const ERROR_MESSAGES = {
  notFound:
    "Nothing is synced under this code yet. Open Morrow on your other phone, let it sync, then try again.",
  revoked: "The synced copy for this code was deleted, so it no longer works.",
  unreachable: "No connection. Get online, then try again.",
};
const DEFAULT_ERROR_MESSAGE =
  "The sync service isn't responding. Please try again in a moment.";

const SyncCodeForm = () => {
  const currentCode = useSyncStatusStore((state) => state.code);
  const [replacementCode, setReplacementCode] = useState(null);

  const [handleReplace, isReplacing] = useAsyncAction(async (options) => {
    setReplacementCode(null);
    await joinSync(replacementCode, options);
  });

  const { form, handleSave, isSaving } = useSaveForm({
    schema: formSchema,
    defaultValues: { code: "" },
    onSave: async ({ code }) => {
      if (code === currentCode) {
        await turnSyncOn();
        return;
      }
      try {
        await verifySyncCode(code);
      } catch (error) {
        form.setError("code", {
          message:
            ERROR_MESSAGES[getErrorReason(error)] ?? DEFAULT_ERROR_MESSAGE,
        });
        return;
      }
      Keyboard.dismiss();
      if (currentCode) {
        setReplacementCode(code);
      } else {
        await joinSync(code);
      }
    },
  });

  return (
    <>
      <PageIntro
        icon="key-outline"
        title="Enter your sync code"
        message="You'll find it on your other phone, in Settings under “Sync status and code”."
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Sync code"
        hint="Capitals, spaces and dashes don't matter."
        placeholder="32 letters and numbers"
        minLineCount={2}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={handleSave}
      />
      <Button
        label="Continue"
        isLoading={isSaving || isReplacing}
        onPress={handleSave}
      />
      {replacementCode && (
        <ReplaceCodeDialog
          onConfirm={handleReplace}
          onClose={() => setReplacementCode(null)}
        />
      )}
    </>
  );
};

export default SyncCodeForm;
