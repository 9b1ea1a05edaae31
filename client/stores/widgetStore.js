export const startWidgetUpdates = () => () => {};
