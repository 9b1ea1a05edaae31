import * as v from "valibot";
import { dateSchema } from "./schemas";

export const EARLIEST_START_DATE = "1950-01-01";

export const createStartDateFormSchema = (today) =>
  v.object({
    runStartDate: v.pipe(
      dateSchema,
      v.maxValue(
        today,
        "That day hasn't come yet. Choose today or an earlier day.",
      ),
      v.minValue(EARLIEST_START_DATE, "Choose a day in 1950 or later."),
    ),
  });
