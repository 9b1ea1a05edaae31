export const createWidgetService = () => ({});
