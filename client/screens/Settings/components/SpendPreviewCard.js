import { useWatch } from "react-hook-form";
import * as v from "valibot";
import { AppText, Card, Stack, Stat } from "../../../components";
import { DAYS_PER_YEAR } from "../../../domain/dates";
import { getDailySpend } from "../../../domain/progress";
import { formatMoney } from "../../../utils/format";

const SpendPreviewCard = ({ control, schema }) => {
  const { success, output } = v.safeParse(schema, useWatch({ control }));
  const createStatProps = (dayCount, label) =>
    success
      ? {
          label,
          value: formatMoney(getDailySpend(output) * dayCount, output.currency),
        }
      : {
          label,
          value: "–",
          accessibilityLabel: `Amount ${label} not known yet`,
        };

  return (
    <Card tone="primary">
      <AppText variant="label" color="primary">
        You keep
      </AppText>
      <Stack isRow isWrapping>
        <Stat {...createStatProps(1, "each free day")} />
        <Stat {...createStatProps(DAYS_PER_YEAR, "in a year")} />
      </Stack>
    </Card>
  );
};

export default SpendPreviewCard;
