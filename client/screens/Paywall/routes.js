import AppIconScreen from "./AppIconScreen";
import PaywallScreen from "./PaywallScreen";
import TermsScreen from "./TermsScreen";

export const PAYWALL_ROUTES = [
  { name: "Paywall", component: PaywallScreen },
  { name: "Terms", component: TermsScreen },
  { name: "AppIcon", component: AppIconScreen },
];
