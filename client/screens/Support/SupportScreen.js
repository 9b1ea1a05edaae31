import { AppText, ListSection, NoticeCard, Screen } from "../../components";
import helplinesByRegion from "../../content/helplines.json";
import { getLocale } from "../../utils/locale";
import DangerSignsCard from "./components/DangerSignsCard";
import HelplineRow from "./components/HelplineRow";

const SupportScreen = () => {
  const region = helplinesByRegion[getLocale().regionCode];
  return (
    <Screen title="Support">
      <NoticeCard
        icon="warning"
        color="primary"
        title="Stopping suddenly can be dangerous"
        message="If you drink heavily most days, or feel shaky, sweaty, anxious or sleepless without a drink, see a doctor before you stop. Withdrawal can kill, and a doctor can help you stop safely."
      />
      <DangerSignsCard emergencyNumber={region?.emergency.number} />
      {region && (
        <ListSection
          title={`Someone to talk to · ${region.name}`}
          footer="These numbers follow your phone's region. If you are abroad, call the local emergency number."
        >
          {region.helplines.map((helpline) => (
            <HelplineRow key={helpline.number} helpline={helpline} />
          ))}
        </ListSection>
      )}
      <NoticeCard
        icon="medkit"
        title="Help near you"
        message="A doctor, a pharmacist or your local health service can tell you about alcohol services and helplines where you live."
      />
      <AppText variant="small">
        Morrow is not medical care. This guidance draws on Alcohol Change UK,
        Drinkaware and the NHS.
      </AppText>
    </Screen>
  );
};

export default SupportScreen;
