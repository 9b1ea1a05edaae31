import { AppText, Card, Screen, Stack } from "../../components";
import TERMS from "../../content/terms.json";

const TermsScreen = () => (
  <Screen title="Terms">
    {TERMS.map(({ title, body }) => (
      <Card key={title}>
        <Stack gap="xs">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText>{body}</AppText>
        </Stack>
      </Card>
    ))}
  </Screen>
);

export default TermsScreen;
