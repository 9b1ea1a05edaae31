import {
  AppText,
  ListRow,
  ListSection,
  Screen,
  SectionLabel,
} from "../../components";
import surfaceGuides from "../../content/surfaceGuides.json";
import { useDrinkDays } from "../../hooks/useDrinkDays";
import { useProfile } from "../../hooks/useProfile";
import { useToday } from "../../hooks/useToday";
import { useSettingsStore } from "../../stores/settingsStore";
import { useWidgetStore } from "../../stores/widgetStore";
import { getCountText } from "../../widgets/countText";
import { buildSnapshot } from "../../widgets/snapshot";
import AddWidgetButton from "./components/AddWidgetButton";
import FocusSwitchRow from "./components/FocusSwitchRow";
import WidgetGuideCard from "./components/WidgetGuideCard";

/** Returns the text that the real widgets show now. */
const useCountText = () => {
  const profile = useProfile();
  const drinkDays = useDrinkDays();
  const settings = useSettingsStore();
  const today = useToday();
  return getCountText(
    buildSnapshot({ profile, drinkDays, plans: [], settings }),
    today,
  );
};

const ShortcutsScreen = () => {
  const surfaces = useWidgetStore((state) => state.surfaces);
  const countText = useCountText();
  const isSupported = ({ surface }) => surfaces.includes(surface);
  const shortcutGuides = surfaceGuides.shortcuts.filter(isSupported);

  return (
    <Screen title="Widgets and shortcuts">
      <AppText color="muted">
        Keep a minute of breathing one tap away. Discreet mode hides your count
        on every widget.
      </AppText>
      <SectionLabel>Your day at a glance</SectionLabel>
      {surfaceGuides.widgets.filter(isSupported).map((guide) => (
        <WidgetGuideCard
          key={guide.surface}
          guide={guide}
          countText={countText}
        >
          {guide.surface === "androidWidget" && <AddWidgetButton />}
        </WidgetGuideCard>
      ))}
      {shortcutGuides.length > 0 && (
        <ListSection title="Straight to breathing">
          {shortcutGuides.map(({ surface, icon, title, description }) => (
            <ListRow
              key={surface}
              icon={icon}
              color="secondary"
              title={title}
              description={description}
            />
          ))}
        </ListSection>
      )}
      {surfaces.includes("focus") && (
        <ListSection title="Focus">
          <ListRow
            icon="funnel-outline"
            color="tertiary"
            title="Add the filter"
            description="In your iPhone's Settings, open Focus and choose one. Tap Add Filter, then Morrow, and turn on Show tonight's plan first."
          />
          <FocusSwitchRow />
        </ListSection>
      )}
    </Screen>
  );
};

export default ShortcutsScreen;
