const InsightsView = () => null;

export default InsightsView;
