import ShortcutsScreen from "./ShortcutsScreen";

export const SHORTCUT_ROUTES = [
  { name: "Shortcuts", component: ShortcutsScreen },
];
