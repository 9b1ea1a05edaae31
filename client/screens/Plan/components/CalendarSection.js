import { useNavigation } from "@react-navigation/native";
import { Button, NoticeCard } from "../../../components";
import { useIsPremium } from "../../../hooks/useIsPremium";
import { useCalendarSuggestions } from "../useCalendarSuggestions";
import CalendarPermissionCard from "./CalendarPermissionCard";
import CalendarRow from "./CalendarRow";
import CalendarSuggestionCard from "./CalendarSuggestionCard";

/** Later suggestions appear as earlier ones are handled. */
const VISIBLE_SUGGESTION_COUNT = 2;

const CalendarSuggestions = () => {
  const { status, data, reload } = useCalendarSuggestions();

  if (status === "loading") {
    return null;
  }
  if (status === "failed") {
    return (
      <NoticeCard
        icon="calendar-outline"
        title="Your calendar didn't load"
        message="Your plans aren't affected."
      >
        <Button
          isCompact
          variant="tonal"
          color="secondary"
          label="Try again"
          onPress={reload}
        />
      </NoticeCard>
    );
  }
  if (data.permission !== "granted") {
    return (
      <CalendarPermissionCard
        permission={data.permission}
        isCollapsed={data.isCollapsed}
        onChange={reload}
      />
    );
  }
  if (data.suggestions.length === 0) {
    return <CalendarRow description="Nothing new in the next two weeks" />;
  }
  return data.suggestions
    .slice(0, VISIBLE_SUGGESTION_COUNT)
    .map((suggestion) => (
      <CalendarSuggestionCard
        key={suggestion.sourceEventId}
        suggestion={suggestion}
        onChange={reload}
      />
    ));
};

/** The calendar is read only while Premium is active. */
const CalendarSection = () => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return isPremium ? (
    <CalendarSuggestions />
  ) : (
    <CalendarRow
      description="Premium spots nights out ahead"
      onPress={() => navigation.navigate("Paywall")}
    />
  );
};

export default CalendarSection;
