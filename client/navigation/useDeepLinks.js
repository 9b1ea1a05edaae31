export const useDeepLinks = () => {};
