const SyncNoticeHost = () => null;

export default SyncNoticeHost;
