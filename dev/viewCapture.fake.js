export const createViewCaptureFake = () => ({});
