import { useQuery } from "../../hooks/useQuery";
import { useResumeEffect } from "../../hooks/useResumeEffect";
import { useToday } from "../../hooks/useToday";
import { loadCalendarSuggestions } from "../../stores/calendarSuggestions";

/** Events and the permission both change outside the app, so the query also runs on resume. */
export const useCalendarSuggestions = () => {
  const query = useQuery(loadCalendarSuggestions, useToday(), ["Plan"]);
  useResumeEffect(query.reload);
  return query;
};
