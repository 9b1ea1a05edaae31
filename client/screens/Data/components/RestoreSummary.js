import { useState } from "react";
import {
  AppText,
  Button,
  ListRow,
  ListSection,
  NoticeCard,
  SectionLabel,
} from "../../../components";
import StartDateChoice from "../../../components/StartDateChoice";
import { getEarlierDate, getLocalDate } from "../../../domain/dates";
import { useProfile } from "../../../hooks/useProfile";
import { formatCount, formatDate, formatNumber } from "../../../utils/format";

const TYPE_ROWS = [
  { type: "JournalEntry", icon: "book-outline", title: "Journal entries" },
  {
    type: "Urge",
    icon: "pulse-outline",
    title: "Cravings",
    color: "secondary",
  },
  { type: "Plan", icon: "moon-outline", title: "Plans", color: "tertiary" },
  { type: "Reason", icon: "heart-outline", title: "Reasons" },
  {
    type: "DrinkDay",
    icon: "calendar-outline",
    title: "Drinking days",
    color: "tertiary",
  },
];

const describeChanges = ({
  countsByAction,
  profileAction,
  hasStartDateConflict,
}) => {
  const { add, update, undelete, keep } = countsByAction;
  const sentences = [
    !hasStartDateConflict &&
      profileAction !== "keep" &&
      "Your start date, goal and usual spend come from the file.",
    add > 0 && `${formatCount(add, "item")} will be added.`,
    update > 0 &&
      `${formatCount(update, "item")} will be updated to a newer version.`,
    undelete > 0 &&
      `${formatCount(undelete, "item")} you deleted will come back.`,
    keep > 0 &&
      `${formatCount(keep, "item is", "items are")} already up to date.`,
  ];
  return sentences.filter(Boolean).join(" ");
};

const RestoreSummary = ({
  preview,
  initialStartDate,
  onConfirm,
  onChooseFile,
}) => {
  const { summary, exportedAt } = preview;
  const { fileStartDate, hasStartDateConflict, hasChanges } = summary;
  const localStartDate = useProfile()?.runStartDate;
  const [startDate, setStartDate] = useState(
    initialStartDate ??
      getEarlierDate(fileStartDate, localStartDate ?? fileStartDate),
  );

  return (
    <>
      <NoticeCard
        icon="checkmark-circle-outline"
        title={hasChanges ? "Ready to restore" : "You already have all of this"}
        message={describeChanges(summary)}
      />
      {hasStartDateConflict && (
        <>
          <SectionLabel>Which start date is right?</SectionLabel>
          <StartDateChoice
            options={[
              { date: fileStartDate, description: "From the file" },
              { date: localStartDate, description: "On this phone" },
            ]}
            value={startDate}
            onChange={setStartDate}
          />
          <AppText variant="small">
            The goal and usual spend come with the date you choose.
          </AppText>
        </>
      )}
      <ListSection title={`Exported ${formatDate(getLocalDate(exportedAt))}`}>
        {TYPE_ROWS.map(({ type, ...rowProps }) => (
          <ListRow
            key={type}
            value={formatNumber(summary.countsByType[type])}
            {...rowProps}
          />
        ))}
      </ListSection>
      {hasChanges && (
        <Button label="Restore" onPress={() => onConfirm(startDate)} />
      )}
      <Button
        variant={hasChanges ? "text" : "outline"}
        label="Choose another file"
        onPress={onChooseFile}
      />
    </>
  );
};

export default RestoreSummary;
