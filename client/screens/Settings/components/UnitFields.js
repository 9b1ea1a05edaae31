import { useController } from "react-hook-form";
import { ChipGroup, Field, FormTextField } from "../../../components";
import alcoholUnits from "../../../content/alcoholUnits.json";

const REGION_LABEL = "Units as counted in";
const REGION_OPTIONS = alcoholUnits.map(({ gramsPerUnit, label }) => ({
  value: gramsPerUnit,
  label,
}));

const UnitFields = ({ control }) => {
  const { field } = useController({ control, name: "gramsPerUnit" });
  const unit = alcoholUnits.find(
    ({ gramsPerUnit }) => gramsPerUnit === field.value,
  );
  return (
    <>
      <FormTextField
        control={control}
        name="unitsPerDrink"
        label="Units in one drink"
        hint={unit?.explanation}
        inputMode="decimal"
      />
      <Field label={REGION_LABEL}>
        <ChipGroup
          label={REGION_LABEL}
          options={REGION_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </>
  );
};

export default UnitFields;
