import { useState } from "react";
import {
  AppText,
  Button,
  NoticeCard,
  SectionLabel,
  StartDateChoice,
} from "../../../components";
import { getEarlierDate, getLocalDate } from "../../../domain/dates";
import { useProfile } from "../../../hooks/useProfile";
import { formatCount, formatDate } from "../../../utils/format";
import RecordCountCard from "./RecordCountCard";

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
      <SectionLabel>
        Exported {formatDate(getLocalDate(exportedAt))}
      </SectionLabel>
      <RecordCountCard countsByType={summary.countsByType} />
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
