import * as v from "valibot";
import {
  Button,
  FormTextField,
  NoticeCard,
  PageIntro,
  Screen,
} from "../../components";
import { useSaveForm } from "../../hooks/useSaveForm";
import { deleteAllData } from "../../stores/dataDeletion";
import { showErrorToast } from "../../utils/toast";

const confirmationSchema = v.object({
  confirmation: v.pipe(
    v.string(),
    v.trim(),
    v.value("DELETE", "Type DELETE in capitals to confirm."),
  ),
});

const DeleteDataScreen = ({ navigation }) => {
  const {
    form,
    handleSave: handleDelete,
    isSaving: isDeleting,
  } = useSaveForm({
    schema: confirmationSchema,
    defaultValues: { confirmation: "" },
    onSave: () =>
      deleteAllData().catch(() =>
        showErrorToast("Deleting didn't finish. Please try again."),
      ),
  });

  return (
    <Screen title="Delete all data">
      <PageIntro
        icon="trash-outline"
        color="danger"
        title="This can't be undone"
        message="Your days, reasons, cravings, plans, journal, reminders and settings are erased from this phone, along with any cloud sync copy."
      />
      <FormTextField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        variant="tonal"
        color="danger"
        label="Delete everything"
        isLoading={isDeleting}
        onPress={handleDelete}
      />
      <NoticeCard
        icon="archive-outline"
        title="Want to keep a copy?"
        message="Files you export are left alone. A Premium purchase stays with your app store, which is also where you cancel it."
      >
        <Button
          variant="text"
          color="secondary"
          label="Export first"
          isDisabled={isDeleting}
          onPress={() => navigation.navigate("Export")}
        />
      </NoticeCard>
    </Screen>
  );
};

export default DeleteDataScreen;
