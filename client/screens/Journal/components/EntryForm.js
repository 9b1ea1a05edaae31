import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  Button,
  EditorScreen,
  FormDateField,
  FormTextField,
  Stack,
} from "../../../components";
import { createEntryFormSchema } from "../../../domain/journal";
import { LIMITS } from "../../../domain/schemas";
import { useDeleteWithUndo } from "../../../hooks/useDeleteWithUndo";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { useToday } from "../../../hooks/useToday";
import { createRecordId, saveRecord } from "../../../stores/recordStore";
import { showErrorToast, showToast } from "../../../utils/toast";
import MoodField from "./MoodField";
import PromptPicker from "./PromptPicker";
import TagField from "./TagField";

const TEXT_LINE_COUNT = 7;

/** Edits `entry`, or creates an entry if it is absent. */
const EntryForm = ({ entry, initialDate }) => {
  const navigation = useNavigation();
  const today = useToday();
  const [id] = useState(() => entry?.id ?? createRecordId());
  // After travel west, a saved date can be later than today.
  const maxDate = entry?.date > today ? entry.date : today;

  const editor = useDraftForm({
    draftKey: `journal:${entry?.id ?? "new"}`,
    schema: createEntryFormSchema(maxDate),
    defaultValues: {
      mood: entry?.mood ?? null,
      text: entry?.text ?? "",
      tags: entry?.tags ?? [],
      date: entry?.date ?? initialDate ?? today,
    },
    onSave: (values) =>
      saveRecord("JournalEntry", {
        id,
        createdAt: new Date().toISOString(),
        ...entry,
        ...values,
      }),
    onSaved: () => {
      showToast("Entry saved.");
      navigation.goBack();
    },
    // A long text pushes the invalid field off the screen, so a toast points to it.
    onInvalid: (errors) =>
      showErrorToast(
        `Not saved yet. Check the ${Object.keys(errors).join(" and ")}.`,
      ),
  });
  const { control, getValues, setValue } = editor.form;

  const handleUsePrompt = (prompt) =>
    setValue("text", `${getValues("text").trim()}\n\n${prompt}\n`.trimStart());

  const deleteWithUndo = useDeleteWithUndo("JournalEntry", navigation.goBack);

  return (
    <EditorScreen title={entry ? "Entry" : "New entry"} editor={editor}>
      <MoodField control={control} />
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="text"
          label="What's on your mind?"
          placeholder="A line is enough."
          minLineCount={TEXT_LINE_COUNT}
          characterLimit={LIMITS.journalTextLength}
          scrollEnabled={false}
        />
        <PromptPicker onUsePrompt={handleUsePrompt} />
      </Stack>
      <TagField control={control} />
      <FormDateField
        control={control}
        name="date"
        label="Date"
        maxDate={maxDate}
      />
      {entry && (
        <Button
          variant="outline"
          color="danger"
          icon="trash-outline"
          label="Delete entry"
          onPress={() => deleteWithUndo(entry)}
        />
      )}
    </EditorScreen>
  );
};

export default EntryForm;
