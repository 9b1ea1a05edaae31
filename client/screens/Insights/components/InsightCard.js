import { AppText, Card, Stack } from "../../../components";

/** A card that opens with the sentence `headline`. */
const InsightCard = ({ headline, detail, children }) => (
  <Card>
    <Stack gap="xs">
      <AppText variant="heading" role="heading">
        {headline}
      </AppText>
      {detail && <AppText variant="small">{detail}</AppText>}
    </Stack>
    {children}
  </Card>
);

export default InsightCard;
