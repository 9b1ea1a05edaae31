import { StyleSheet } from "react-native";
import { IconButton, PagedList, ScreenFrame, Stack } from "../../components";
import { spacing } from "../../constants/theme";
import { getMonthStartDate } from "../../domain/dates";
import { useNewJournalEntry } from "../../hooks/useNewJournalEntry";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useQuery } from "../../hooks/useQuery";
import { useToday } from "../../hooks/useToday";
import {
  JOURNAL_RECORD_TYPES,
  loadEntryCount,
  loadJournalPage,
  loadJournalTags,
} from "../../stores/journal";
import EntryLimitNotice from "./components/EntryLimitNotice";
import EntryRow from "./components/EntryRow";
import JournalEmptyState from "./components/JournalEmptyState";
import MoodCalendar from "./components/MoodCalendar";
import SearchField from "./components/SearchField";
import TagFilter from "./components/TagFilter";
import { useJournalFilter } from "./useJournalFilter";

const isFirstOfMonth = (entries, index) =>
  index === 0 ||
  getMonthStartDate(entries[index].date) !==
    getMonthStartDate(entries[index - 1].date);

const JournalScreen = () => {
  const today = useToday();
  const openNewEntry = useNewJournalEntry();
  const { data: tags = [] } = useQuery(
    loadJournalTags,
    null,
    JOURNAL_RECORD_TYPES,
  );
  const { data: entryCount = 0 } = useQuery(
    loadEntryCount,
    null,
    JOURNAL_RECORD_TYPES,
  );
  const { filter, calendar, ...actions } = useJournalFilter({ tags, today });
  const query = usePagedQuery(loadJournalPage, filter, JOURNAL_RECORD_TYPES);

  const renderEntry = ({ item, index }) => (
    <EntryRow
      entry={item}
      today={today}
      searchText={filter.searchText}
      hasMonthLabel={!calendar && isFirstOfMonth(query.records, index)}
    />
  );

  const header = (
    <Stack gap="sm">
      <SearchField value={filter.searchText} onChange={actions.setSearchText} />
      <TagFilter
        tags={tags}
        value={filter.tag}
        onChange={actions.setSelectedTag}
      />
      {calendar && (
        <MoodCalendar
          {...calendar}
          filter={filter}
          maxDate={today}
          onChangeMonth={actions.showMonth}
          onSelectDate={actions.toggleDate}
        />
      )}
      <EntryLimitNotice entryCount={entryCount} />
    </Stack>
  );

  return (
    <ScreenFrame
      isTabRoot
      title="Journal"
      actions={
        <>
          <IconButton
            icon={calendar ? "list" : "calendar-outline"}
            label={calendar ? "Hide calendar" : "Show calendar"}
            onPress={actions.toggleCalendar}
          />
          <IconButton
            icon="add"
            label="New entry"
            variant="primary"
            onPress={() => openNewEntry()}
          />
        </>
      }
    >
      <PagedList
        // A new list returns to the top, where the calendar opens.
        key={calendar ? "calendar" : "list"}
        query={query}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={!calendar && styles.header}
        emptyState={
          <JournalEmptyState
            entryCount={entryCount}
            filter={filter}
            calendar={calendar}
            onClearFilter={actions.clearFilter}
          />
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.xs },
});

export default JournalScreen;
