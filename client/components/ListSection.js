import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../constants/theme";
import AppText from "./AppText";
import Card from "./Card";
import Divider from "./Divider";
import SectionLabel from "./SectionLabel";
import Stack from "./Stack";

/** A card of rows with a divider between each child. */
const ListSection = ({ title, footer, children }) => (
  <Stack>
    {title && <SectionLabel>{title}</SectionLabel>}
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
    {footer && <AppText variant="small">{footer}</AppText>}
  </Stack>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  divider: {
    marginLeft: spacing.lg + sizes.iconTile + spacing.md,
    marginRight: spacing.lg,
  },
});

export default ListSection;
