import AppText from "./AppText";
import FieldError from "./FieldError";
import Stack from "./Stack";

/** The visible label, hint and error around one input. */
const Field = ({ label, hint, error, children }) => (
  <Stack gap="sm">
    {label && <AppText variant="bodyBold">{label}</AppText>}
    {children}
    <FieldError message={error} />
    {hint && <AppText variant="small">{hint}</AppText>}
  </Stack>
);

export default Field;
