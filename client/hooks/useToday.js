import { useClockStore } from "../stores/clockStore";

export const useToday = () => useClockStore((state) => state.today);
