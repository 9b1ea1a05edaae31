import { AppText, Button, Card, EmptyState } from "../../../components";
import { useNewJournalEntry } from "../../../hooks/useNewJournalEntry";

const JournalEmptyState = ({ filter, calendar, onClearFilter }) => {
  const openNewEntry = useNewJournalEntry();

  if (filter.searchText.trim() || filter.tag) {
    return (
      <EmptyState
        icon="search"
        title="Nothing matches"
        message="Try fewer words, or look through the whole journal."
        actionLabel="Show all entries"
        onAction={onClearFilter}
      />
    );
  }
  if (calendar) {
    const date = calendar.selectedDate;
    return (
      <Card>
        <AppText color="muted" align="center">
          {date
            ? "Nothing written on this day."
            : "Nothing written this month. Tap a day to write about it."}
        </AppText>
        {date && (
          <Button
            variant="tonal"
            isCompact
            label="Write about this day"
            onPress={() => openNewEntry({ date })}
          />
        )}
      </Card>
    );
  }
  return (
    <EmptyState
      icon="book"
      title="A page just for you"
      message="A mood and a line a day will show you how far you've come."
      actionLabel="Write your first entry"
      onAction={() => openNewEntry()}
    />
  );
};

export default JournalEmptyState;
