import { useController } from "react-hook-form";
import { ChipGroup } from "../../../components";
import { PLAN_TYPE_LABELS } from "../../../constants/plans";
import { PLAN_TYPES } from "../../../domain/schemas";

const TYPE_OPTIONS = PLAN_TYPES.map((type) => ({
  value: type,
  label: PLAN_TYPE_LABELS[type],
}));

const PlanTypeField = ({ control }) => {
  const { field } = useController({ control, name: "type" });
  return (
    <ChipGroup
      isBlock
      label="Type of plan"
      color="tertiary"
      options={TYPE_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export default PlanTypeField;
