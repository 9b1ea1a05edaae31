const CelebrationHost = () => null;

export default CelebrationHost;
