import { useState } from "react";
import { Button, PageIntro, StartDateChoice } from "../../../components";
import { getEarlierDate } from "../../../domain/dates";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { resolveStartDateConflict } from "../../../stores/syncStore";

const StartDateConflictView = ({ localDate, syncedDate }) => {
  const [selectedDate, setSelectedDate] = useState(null);
  const date = [localDate, syncedDate].includes(selectedDate)
    ? selectedDate
    : getEarlierDate(localDate, syncedDate);
  const [handleConfirm, isSaving] = useAsyncAction(() =>
    resolveStartDateConflict(date),
  );

  return (
    <>
      <PageIntro
        icon="calendar-outline"
        color="primary"
        title="Which day was Day 1?"
        message="The date you choose counts on every phone. Everything else from both is kept."
      />
      <StartDateChoice
        options={[
          { date: syncedDate, description: "From your synced copy" },
          { date: localDate, description: "From this phone" },
        ]}
        value={date}
        onChange={setSelectedDate}
      />
      <Button
        label="Use this date"
        isLoading={isSaving}
        onPress={handleConfirm}
      />
    </>
  );
};

export default StartDateConflictView;
