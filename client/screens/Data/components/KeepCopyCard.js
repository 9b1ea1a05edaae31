const KeepCopyCard = () => null;

export default KeepCopyCard;
