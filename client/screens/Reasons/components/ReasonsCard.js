const ReasonsCard = () => null;

export default ReasonsCard;
