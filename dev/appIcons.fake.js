export const createAppIconFake = () => ({});
