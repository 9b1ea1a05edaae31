import initialSchema from "./001-initial";

/** The SQL at index N migrates `user_version` N to N + 1. A released entry never changes. */
export const MIGRATIONS = [initialSchema];
