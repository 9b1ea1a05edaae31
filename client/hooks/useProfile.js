import { useRecordStore } from "../stores/recordStore";

export const useProfile = () => useRecordStore((state) => state.profile);
