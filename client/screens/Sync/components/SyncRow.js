const SyncRow = () => null;

export default SyncRow;
