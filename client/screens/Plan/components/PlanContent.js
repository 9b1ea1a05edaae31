import { Children } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  Divider,
  Icon,
  NoticeCard,
  Stack,
} from "../../../components";

const ContentCard = ({ icon, title, tone, children }) => (
  <Card tone={tone}>
    <Stack isRow gap="sm">
      <Icon name={icon} color="tertiary" />
      <AppText
        variant="label"
        color="tertiary"
        role="heading"
        style={styles.title}
      >
        {title}
      </AppText>
    </Stack>
    {Children.map(children, (child, index) => (
      <>
        {index > 0 && <Divider />}
        {child}
      </>
    ))}
  </Card>
);

/** What the user prepared, in type that can be read at arm's length. */
const PlanContent = ({ plan, onEdit }) => {
  const { drinkChoice, sayNoLines, ifThen, menu, futureNote } = plan;
  const hasContent =
    drinkChoice || menu || futureNote || sayNoLines.length + ifThen.length > 0;

  if (!hasContent) {
    return (
      <NoticeCard
        icon="moon-outline"
        color="tertiary"
        title="Make it easier on yourself"
        message="Pick a drink and a line for saying no, so they're ready when you need them."
      >
        <Button isCompact label="Add details" onPress={onEdit} />
      </NoticeCard>
    );
  }

  return (
    <>
      {Boolean(drinkChoice) && (
        <ContentCard icon="cafe-outline" title="Your drink" tone="tertiary">
          <AppText variant="title">{drinkChoice}</AppText>
        </ContentCard>
      )}
      {sayNoLines.length > 0 && (
        <ContentCard icon="chatbubble-outline" title="If someone offers">
          {sayNoLines.map((line, index) => (
            <AppText key={index} variant="stat">
              “{line}”
            </AppText>
          ))}
        </ContentCard>
      )}
      {ifThen.length > 0 && (
        <ContentCard icon="git-branch-outline" title="If this, then that">
          {ifThen.map((rule, index) => (
            <Stack key={index} gap="xs" accessible>
              <AppText variant="heading" color="muted">
                If {rule.if}
              </AppText>
              <AppText variant="stat">then {rule.then}</AppText>
            </Stack>
          ))}
        </ContentCard>
      )}
      {Boolean(futureNote) && (
        <ContentCard icon="mail-outline" title="Note to future you">
          <AppText variant="heading">{futureNote}</AppText>
        </ContentCard>
      )}
      {Boolean(menu) && (
        <ContentCard icon="restaurant-outline" title="Menu">
          <AppText variant="heading">{menu}</AppText>
        </ContentCard>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
});

export default PlanContent;
