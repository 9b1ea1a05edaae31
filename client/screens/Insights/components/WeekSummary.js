import { AppText, Divider, Stack, Stat } from "../../../components";
import { formatNumber } from "../../../utils/format";
import { describeMomentum, describeWeek, formatMean } from "../insightText";

const NO_VALUE = "–";

const DetailLine = ({ label, children }) => (
  <AppText variant="small">
    {label}:{" "}
    <AppText variant="smallBold" color="body">
      {children}
    </AppText>
  </AppText>
);

const WeekSummary = ({ review, changes, isCurrentWeek }) => {
  const { freeDays, rodeOut, finishedUrgeCount, topTriggers, avgMood } = review;
  const hasUrges = finishedUrgeCount > 0;
  const hasMood = avgMood !== null;

  return (
    <>
      <AppText variant="heading" role="heading">
        {describeWeek({ review, changes, isCurrentWeek })}
      </AppText>
      <Stack isRow isWrapping>
        <Stat
          value={formatNumber(freeDays)}
          label={freeDays === 1 ? "free day" : "free days"}
        />
        <Stat
          value={hasUrges ? `${rodeOut} of ${finishedUrgeCount}` : NO_VALUE}
          label="ridden out"
          accessibilityLabel={hasUrges ? undefined : "No cravings to ride out"}
        />
        <Stat
          value={hasMood ? formatMean(avgMood) : NO_VALUE}
          label="average mood"
          accessibilityLabel={hasMood ? undefined : "No mood logged"}
        />
      </Stack>
      <Divider />
      <Stack gap="xs">
        {topTriggers.length > 0 && (
          <DetailLine label="Triggers">{topTriggers.join(", ")}</DetailLine>
        )}
        {changes ? (
          <DetailLine label="Momentum">{describeMomentum(changes)}</DetailLine>
        ) : (
          <AppText variant="small">
            {isCurrentWeek
              ? "Momentum shows once the week is over and has a full week before it."
              : "Momentum needs a full week before this one."}
          </AppText>
        )}
      </Stack>
    </>
  );
};

export default WeekSummary;
