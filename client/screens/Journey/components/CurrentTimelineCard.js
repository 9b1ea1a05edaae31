const CurrentTimelineCard = () => null;

export default CurrentTimelineCard;
