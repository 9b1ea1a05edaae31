import { AppText, Card, Divider, Stack } from "../../../components";

/** Shows the if-then rules and future-self note of `plan`, or nothing if it has neither. */
const PlanNotesCard = ({ plan: { ifThen, futureNote } }) => {
  const hasRules = ifThen.length > 0;
  if (!hasRules && !futureNote) {
    return null;
  }
  return (
    <Card tone="tertiary">
      {hasRules && (
        <Stack gap="sm">
          <AppText variant="label" color="tertiary" role="heading">
            Your plan for tonight
          </AppText>
          {ifThen.map((rule, index) => (
            <AppText key={index}>
              If {rule.if}, then{" "}
              <AppText variant="bodyBold">{rule.then}</AppText>
            </AppText>
          ))}
        </Stack>
      )}
      {hasRules && Boolean(futureNote) && <Divider />}
      {Boolean(futureNote) && (
        <Stack gap="sm">
          <AppText variant="label" color="tertiary" role="heading">
            A note from you
          </AppText>
          <AppText color="strong">{futureNote}</AppText>
        </Stack>
      )}
    </Card>
  );
};

export default PlanNotesCard;
