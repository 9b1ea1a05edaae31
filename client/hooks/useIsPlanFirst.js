export const useIsPlanFirst = () => false;
