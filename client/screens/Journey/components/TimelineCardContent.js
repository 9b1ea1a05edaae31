import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Sheet, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import TimelineLink from "./TimelineLink";

/** The text and links of a timeline `card`. `children` are further links. */
const TimelineCardContent = ({ card, label, children }) => {
  const navigation = useNavigation();
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const { title, body, source, status, hasSupportLink } = card;
  const isFuture = status === "future";

  return (
    <View>
      <Stack gap="xs">
        <AppText variant="label" color={isFuture ? "muted" : "primary"}>
          {label}
        </AppText>
        <AppText
          variant="heading"
          role="heading"
          color={isFuture ? "muted" : "strong"}
        >
          {title}
        </AppText>
        <AppText color={isFuture ? "muted" : "body"}>{body}</AppText>
      </Stack>
      {(source || hasSupportLink || children) && (
        <View style={styles.links}>
          {source && (
            <TimelineLink
              label={`Source: ${source.name}`}
              onPress={() => setIsSourceOpen(true)}
            />
          )}
          {hasSupportLink && (
            <TimelineLink
              label="Get support"
              color="secondary"
              onPress={() => navigation.navigate("Support")}
            />
          )}
          {children}
        </View>
      )}
      {isSourceOpen && (
        <Sheet title={source.name} onClose={() => setIsSourceOpen(false)}>
          <AppText>{source.description}</AppText>
          <AppText variant="small">
            This is general information, not medical advice. A doctor can tell
            you what applies to you.
          </AppText>
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginBottom: -spacing.md,
  },
});

export default TimelineCardContent;
