export const createAuthenticationFake = () => ({});
