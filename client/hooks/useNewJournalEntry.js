export const useNewJournalEntry = () => () => {};
