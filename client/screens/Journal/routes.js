import JournalEditorScreen from "./JournalEditorScreen";

export const JOURNAL_ROUTES = [
  { name: "JournalEditor", component: JournalEditorScreen },
];
