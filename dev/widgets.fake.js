export const createWidgetFake = () => ({});
