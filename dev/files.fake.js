export const createFileFake = () => ({});
