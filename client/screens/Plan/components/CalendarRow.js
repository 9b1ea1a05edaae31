import { ListRow, ListSection } from "../../../components";

/** The calendar section when it has nothing to suggest or ask. */
const CalendarRow = (rowProps) => (
  <ListSection>
    <ListRow
      icon="calendar-outline"
      color="secondary"
      title="Calendar heads-up"
      {...rowProps}
    />
  </ListSection>
);

export default CalendarRow;
