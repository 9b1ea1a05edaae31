import * as v from "valibot";
import { DEFAULT_TRIGGERS } from "../constants/urges";
import { createLocalInstant, getLocalDate, getLocalTime } from "./dates";
import {
  dateSchema,
  LIMITS,
  tagsSchema,
  timeSchema,
  urgeSchema,
} from "./schemas";
import { removeDuplicateTags } from "./text";

const MAX_TRIGGER_SUGGESTION_COUNT = 10;

/** Returns the default triggers, then the user's own from `recentUrges` (latest first). */
export const listTriggerSuggestions = (recentUrges) =>
  removeDuplicateTags([
    ...DEFAULT_TRIGGERS,
    ...recentUrges.flatMap((urge) => urge.triggers),
  ]).slice(0, MAX_TRIGGER_SUGGESTION_COUNT);

export const removeInvalidTriggers = (urge) => ({
  ...urge,
  triggers: urge.triggers
    .filter((trigger) => v.is(tagsSchema, [trigger]))
    .slice(0, LIMITS.tagCount),
});

// This also runs on an empty date or time, so it compares text and parses neither.
const isInFuture = ({ date, time }) =>
  `${date} ${time}` > `${getLocalDate(Date.now())} ${getLocalTime(Date.now())}`;

export const urgeFormSchema = v.pipe(
  v.object({
    date: dateSchema,
    time: timeSchema,
    ...v.pick(urgeSchema, ["outcome", "intensity", "triggers", "helped"])
      .entries,
  }),
  v.forward(
    v.check(
      (values) => !isInFuture(values),
      "That date and time haven't come yet.",
    ),
    ["time"],
  ),
);

export const getUrgeFormValues = (urge) => ({
  date: getLocalDate(urge.startedAt),
  time: getLocalTime(urge.startedAt),
  outcome: urge.outcome,
  intensity: urge.intensity,
  triggers: urge.triggers,
  helped: urge.helped,
});

/** Returns `urge` with the values of `urgeFormSchema`. A new date or time moves `endedAt` by the same amount. */
export const applyUrgeFormValues = (urge, { date, time, ...answers }) => {
  const previousValues = getUrgeFormValues(urge);
  const offsetMs =
    createLocalInstant(date, time) -
    createLocalInstant(previousValues.date, previousValues.time);
  const shiftTimestamp = (timestamp) =>
    new Date(Date.parse(timestamp) + offsetMs).toISOString();
  return {
    ...urge,
    ...answers,
    startedAt: shiftTimestamp(urge.startedAt),
    endedAt: urge.endedAt && shiftTimestamp(urge.endedAt),
  };
};
