import { useWatch } from "react-hook-form";
import { FormTextField, Stack } from "../../../components";
import SuggestionChips from "./SuggestionChips";

/** The suggestions hide once the user types other text, so that a stray tap cannot replace it. */
const SuggestedTextField = ({ form, name, suggestions, ...fieldProps }) => {
  const { control, setValue } = form;
  const value = useWatch({ control, name });
  return (
    <Stack gap="sm">
      <FormTextField
        control={control}
        name={name}
        returnKeyType="done"
        {...fieldProps}
      />
      {(value === "" || suggestions.includes(value)) && (
        <SuggestionChips
          suggestions={suggestions}
          selectedSuggestion={value}
          onSelect={(text) => setValue(name, text, { shouldValidate: true })}
        />
      )}
    </Stack>
  );
};

export default SuggestedTextField;
