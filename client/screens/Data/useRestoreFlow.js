import { useState } from "react";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import {
  applyRestore,
  pickExportFile,
  previewRestore,
} from "../../stores/dataRestore";
import { showErrorToast, showToast } from "../../utils/toast";

/** `state.step` is "start", "checking", "rejected", "summary" or "writing". */
export const useRestoreFlow = (onRestored) => {
  const [state, setState] = useState({ step: "start" });

  const handleProgress = (fraction) =>
    setState((current) => ({ ...current, fraction }));

  const [chooseFile] = useAsyncAction(async () => {
    try {
      const file = await pickExportFile();
      if (file) {
        setState({ step: "checking", fraction: 0 });
        const preview = await previewRestore(file, handleProgress);
        setState({ step: "summary", preview });
      }
    } catch (error) {
      setState({ step: "rejected", error });
    }
  });

  const [confirmRestore] = useAsyncAction(async (startDate) => {
    const { preview } = state;
    setState({ step: "writing", fraction: 0 });
    try {
      await applyRestore(preview, { startDate, onProgress: handleProgress });
    } catch {
      setState({ step: "summary", preview, startDate });
      showErrorToast(
        "The restore didn't finish, so nothing was changed. Please try again.",
      );
      return;
    }
    showToast("Your copy is restored");
    setState({ step: "start" });
    onRestored();
  });

  return { state, chooseFile, confirmRestore };
};
