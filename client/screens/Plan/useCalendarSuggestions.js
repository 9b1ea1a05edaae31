import { useEffect, useEffectEvent } from "react";
import { useQuery } from "../../hooks/useQuery";
import { useToday } from "../../hooks/useToday";
import { loadCalendarSuggestions } from "../../stores/calendarSuggestions";
import { subscribeToResume } from "../../utils/appState";

/** Events and the permission both change outside the app, so the query also runs on resume. */
export const useCalendarSuggestions = () => {
  const query = useQuery(loadCalendarSuggestions, useToday(), ["Plan"]);
  const handleResume = useEffectEvent(() => query.reload());
  useEffect(() => subscribeToResume(() => handleResume()), []);
  return query;
};
