export const createAuthenticationService = () => ({});
