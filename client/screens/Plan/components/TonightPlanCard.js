const TonightPlanCard = () => null;

export default TonightPlanCard;
