import { Button, HorizonIllustration, Sheet } from "../../../components";
import { FREE_ENTRY_LIMIT } from "../../../domain/journal";
import { useIsPremium } from "../../../hooks/useIsPremium";
import { mainNavigation } from "../../../navigation/navigationActions";
import { closeUpgradeSheet } from "../../../stores/upgradeSheetStore";
import BenefitList from "./BenefitList";
import LegalSection from "./LegalSection";
import ProductSection from "./ProductSection";
import RestoreButton from "./RestoreButton";

const handleOpenRoute = (...request) => {
  closeUpgradeSheet();
  mainNavigation.navigate(...request);
};

const UpgradeSheet = () => {
  const isPremium = useIsPremium();

  if (isPremium) {
    return (
      <Sheet
        title="Premium is on"
        description="Thank you. Write as much as you like."
        onClose={closeUpgradeSheet}
      >
        <HorizonIllustration icon="book-outline" />
        <Button
          label="Write an entry"
          onPress={() => handleOpenRoute("JournalEditor", {})}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Keep writing with Premium"
      description={`The free journal holds ${FREE_ENTRY_LIMIT} entries. Everything you wrote stays yours to read, edit and export.`}
      onClose={closeUpgradeSheet}
    >
      <BenefitList />
      <ProductSection />
      <LegalSection onOpenRoute={handleOpenRoute}>
        <RestoreButton />
      </LegalSection>
    </Sheet>
  );
};

export default UpgradeSheet;
