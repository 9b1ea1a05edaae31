const PremiumBanner = () => null;

export default PremiumBanner;
