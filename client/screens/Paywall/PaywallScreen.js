import { StyleSheet, View } from "react-native";
import { SunriseScreen } from "../../components";
import { spacing } from "../../constants/theme";
import { useIsPremium } from "../../hooks/useIsPremium";
import ActivePlanSection from "./components/ActivePlanSection";
import BenefitList from "./components/BenefitList";
import LegalSection from "./components/LegalSection";
import PaywallHero from "./components/PaywallHero";
import ProductSection from "./components/ProductSection";

const PaywallScreen = ({ navigation }) => {
  const isPremium = useIsPremium();
  const handleClose = () => navigation.goBack();

  return (
    <SunriseScreen
      heroHeight={0}
      sunElevation={isPremium ? 0.8 : 0.4}
      sunPosition={0.85}
      hero={<PaywallHero isPremium={isPremium} onClose={handleClose} />}
    >
      <View style={styles.benefits}>
        <BenefitList />
      </View>
      {isPremium ? (
        <ActivePlanSection onClose={handleClose} />
      ) : (
        <ProductSection />
      )}
      <LegalSection onOpenRoute={(name) => navigation.navigate(name)} />
    </SunriseScreen>
  );
};

const styles = StyleSheet.create({
  // The nearest hill has the page's colour, so the list starts on it.
  benefits: { marginTop: -spacing.lg },
});

export default PaywallScreen;
