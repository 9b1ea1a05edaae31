import * as v from "valibot";
import { dateSchema, FUTURE_DATE_MESSAGE } from "./schemas";

export const EARLIEST_START_DATE = "1950-01-01";

export const createStartDateFormSchema = (today) =>
  v.object({
    runStartDate: v.pipe(
      dateSchema,
      v.maxValue(today, FUTURE_DATE_MESSAGE),
      v.minValue(EARLIEST_START_DATE, "Choose a day in 1950 or later."),
    ),
  });
