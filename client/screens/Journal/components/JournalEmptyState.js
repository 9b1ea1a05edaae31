import { StyleSheet } from "react-native";
import { AppText, Button, Card, EmptyState } from "../../../components";
import { useNewJournalEntry } from "../../../hooks/useNewJournalEntry";

const JournalEmptyState = ({ entryCount, filter, calendar, onClearFilter }) => {
  const openNewEntry = useNewJournalEntry();

  if (calendar && !filter.searchText.trim() && !filter.tag) {
    const date = calendar.selectedDate;
    return (
      <Card style={styles.card}>
        <AppText color="muted">
          {date
            ? "Nothing written on this day."
            : "Nothing written this month. Tap a day to write about it."}
        </AppText>
        {date && (
          <Button
            variant="tonal"
            isCompact
            label="Add an entry"
            onPress={() => openNewEntry({ date })}
          />
        )}
      </Card>
    );
  }
  if (entryCount > 0) {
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

const styles = StyleSheet.create({
  card: { alignItems: "flex-start" },
});

export default JournalEmptyState;
