import { getLocalDate } from "../../domain/dates";
import { isAfterDusk } from "../../domain/plans";
import { useNightDate } from "../../hooks/useNightDate";
import { useToday } from "../../hooks/useToday";
import { formatInstantTime, formatRelativeDate } from "../../utils/format";

/** Returns "Tonight · 19:30" or "Friday 21 May · 20:00". */
export const usePlanTimeLabel = ({ at }) => {
  const today = useToday();
  const nightDate = useNightDate();
  const dayLabel = isAfterDusk(at, nightDate)
    ? "Tonight"
    : formatRelativeDate(getLocalDate(at), today);
  return `${dayLabel} · ${formatInstantTime(at)}`;
};
