import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  Button,
  EditorScreen,
  FormTextField,
  NoticeCard,
} from "../../../components";
import { reasonFormSchema } from "../../../domain/reasons";
import { LIMITS } from "../../../domain/schemas";
import { useDeleteWithUndo } from "../../../hooks/useDeleteWithUndo";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { saveReasonText } from "../../../stores/reasons";
import { createRecordId } from "../../../stores/recordStore";

const ReasonForm = ({ title, reason }) => {
  const navigation = useNavigation();
  const [reasonId] = useState(() => reason?.id ?? createRecordId());
  const editor = useDraftForm({
    draftKey: `reason:${reason?.id ?? "new"}`,
    schema: reasonFormSchema,
    defaultValues: { text: reason?.text ?? "" },
    onSave: ({ text }) => saveReasonText(reasonId, text),
    onSaved: navigation.goBack,
  });

  const deleteWithUndo = useDeleteWithUndo("Reason", navigation.goBack);

  return (
    <EditorScreen title={title} editor={editor}>
      <FormTextField
        control={editor.form.control}
        name="text"
        label="Your reason"
        placeholder="What do you want to remember when it's hard?"
        autoFocus={!reason}
        minLineCount={4}
        characterLimit={LIMITS.reasonLength}
      />
      {reason ? (
        <Button
          variant="outline"
          color="danger"
          icon="trash-outline"
          label="Delete reason"
          onPress={() => deleteWithUndo(reason)}
        />
      ) : (
        <NoticeCard
          icon="bulb"
          color="primary"
          title="Small and specific is enough"
          message="Who is this for? What do you want back? How would you like tomorrow morning to feel?"
        />
      )}
    </EditorScreen>
  );
};

export default ReasonForm;
