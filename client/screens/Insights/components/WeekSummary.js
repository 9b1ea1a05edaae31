import { AppText, CountStat, Divider, Stack, Stat } from "../../../components";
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
        <CountStat count={freeDays} singular="free day" plural="free days" />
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
