import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm } from "react-hook-form";
import { useAsyncAction } from "./useAsyncAction";

/**
 * A react-hook-form form validated by the valibot `schema`. `handleSave` calls the async
 * `onSave` with the parsed values; if it rejects, a toast says so and the input stays.
 */
export const useSaveForm = ({ schema, defaultValues, onSave, onInvalid }) => {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues });
  const [handleSave, isSaving] = useAsyncAction(() =>
    form.handleSubmit(onSave, onInvalid)(),
  );
  return { form, handleSave, isSaving };
};
