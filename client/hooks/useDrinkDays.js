import { useRecordStore } from "../stores/recordStore";

export const useDrinkDays = () => useRecordStore((state) => state.drinkDays);
