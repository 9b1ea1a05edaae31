import records from "./001-records";
import journal from "./002-journal";
import plans from "./003-plans";
import sync from "./004-sync";
import insights from "./005-insights";

/** The SQL at index N migrates `user_version` N to N + 1. A released entry never changes. */
export const MIGRATIONS = [records, journal, plans, sync, insights];
