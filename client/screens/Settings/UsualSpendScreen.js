import { useState } from "react";
import { Button, EditorScreen, FormTextField } from "../../components";
import {
  createUsualSpendFormSchema,
  getUsualSpendFormValues,
  hasWithdrawalRisk,
} from "../../domain/usualSpend";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useProfile } from "../../hooks/useProfile";
import { updateProfile } from "../../stores/profile";
import { getLocale } from "../../utils/locale";
import SpendPreviewCard from "./components/SpendPreviewCard";
import UnitFields from "./components/UnitFields";
import WithdrawalWarningDialog from "./components/WithdrawalWarningDialog";

/** The currency screen returns its choice in `route.params.currency`. */
const UsualSpendScreen = ({ navigation, route }) => {
  const profile = useProfile();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const currency = route.params?.currency ?? profile.currency;
  const schema = createUsualSpendFormSchema({
    currency,
    decimalSeparator: getLocale().decimalSeparator,
  });
  const editor = useDraftForm({
    draftKey: "usual-spend",
    schema,
    defaultValues: getUsualSpendFormValues(profile, getLocale()),
    onSave: updateProfile,
    onSaved: (fields) => {
      if (hasWithdrawalRisk(fields)) {
        setIsWarningOpen(true);
      } else {
        navigation.goBack();
      }
    },
  });
  const { control } = editor.form;

  const closeWarning = (navigate) => {
    setIsWarningOpen(false);
    navigate();
  };

  return (
    <EditorScreen title="Usual spend" editor={editor}>
      <SpendPreviewCard control={control} schema={schema} />
      <FormTextField
        control={control}
        name="drinksPerWeek"
        label="Drinks in a usual week"
        placeholder="A rough guess is fine"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="costPerDrink"
        label="Price of one drink"
        placeholder="What you usually paid"
        inputMode="decimal"
        trailing={
          <Button
            variant="text"
            color="primary"
            label={currency}
            icon="swap-horizontal"
            accessibilityLabel={`Currency, ${currency}`}
            onPress={() => navigation.navigate("Currency", { currency })}
          />
        }
      />
      <UnitFields control={control} />
      {isWarningOpen && (
        <WithdrawalWarningDialog
          onOpenSupport={() =>
            closeWarning(() => navigation.replace("Support"))
          }
          onClose={() => closeWarning(() => navigation.goBack())}
        />
      )}
    </EditorScreen>
  );
};

export default UsualSpendScreen;
