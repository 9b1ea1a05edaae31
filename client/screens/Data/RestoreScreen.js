import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Button, Card, PageIntro, ProgressBar, Screen } from "../../components";
import RestoreSummary from "./components/RestoreSummary";
import TransferSteps from "./components/TransferSteps";
import { describeFileError } from "./restoreMessages";
import { useRestoreFlow } from "./useRestoreFlow";

const INTROS = {
  start: {
    icon: "download-outline",
    title: "Bring your days back",
    message:
      "Choose a file that Morrow exported. You'll see what's in it before anything changes.",
  },
  checking: {
    icon: "search-outline",
    title: "Checking your file",
    message: "Nothing changes until you say so.",
  },
  writing: {
    icon: "download-outline",
    title: "Restoring",
    message: "Keep Morrow open until this is done.",
  },
};

const getIntro = ({ step, error }) => {
  if (step !== "rejected") {
    return INTROS[step];
  }
  const { title, message } = describeFileError(error);
  return {
    icon: "alert-circle-outline",
    color: "danger",
    title,
    message: `${message} Nothing was changed.`,
  };
};

const RestoreScreen = ({ navigation }) => {
  // Before Setup the new profile resets the stack, and a user who left for breathing stays there.
  const { state, chooseFile, confirmRestore } = useRestoreFlow(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  useEffect(() => {
    if (state.error) {
      AccessibilityInfo.announceForAccessibility(
        describeFileError(state.error).title,
      );
    }
  }, [state.error]);

  if (state.step === "summary") {
    return (
      <Screen title="Restore">
        <RestoreSummary
          preview={state.preview}
          initialStartDate={state.startDate}
          onConfirm={confirmRestore}
          onChooseFile={chooseFile}
        />
      </Screen>
    );
  }

  const intro = getIntro(state);
  return (
    <Screen title="Restore">
      <PageIntro {...intro} />
      {state.step === "checking" || state.step === "writing" ? (
        <Card>
          <ProgressBar
            label={intro.title}
            fraction={state.fraction}
            color="secondary"
          />
        </Card>
      ) : (
        <>
          <Button
            icon="folder-open-outline"
            label={state.error ? "Choose another file" : "Choose a file"}
            onPress={chooseFile}
          />
          <TransferSteps />
        </>
      )}
    </Screen>
  );
};

export default RestoreScreen;
