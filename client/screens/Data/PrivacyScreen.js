import {
  Button,
  ListRow,
  ListSection,
  PageIntro,
  Screen,
} from "../../components";
import sections from "../../content/privacy.json";

const PrivacyScreen = ({ navigation }) => (
  <Screen title="Your privacy">
    <PageIntro
      icon="shield-checkmark-outline"
      title="What you keep here stays yours"
      message="No account, no ads, no tracking. Nothing is sold or shared."
    />
    {sections.map(({ title, rows }) => (
      <ListSection key={title} title={title}>
        {rows.map((row) => (
          <ListRow key={row.title} color="secondary" {...row} />
        ))}
      </ListSection>
    ))}
    <Button
      variant="outline"
      icon="share-outline"
      label="Export a copy"
      onPress={() => navigation.navigate("Export")}
    />
  </Screen>
);

export default PrivacyScreen;
