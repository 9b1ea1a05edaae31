export const useTonightPlan = () => null;
