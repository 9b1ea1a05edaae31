import { AppText, Button, Card, IconTile, Stack } from "../../../components";

/** One export format. The other props are those of its button. */
const ExportCard = ({ icon, title, description, ...buttonProps }) => (
  <Card>
    <Stack isRow>
      <IconTile name={icon} color="secondary" />
      <Stack gap={null} isFlexible>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="small">{description}</AppText>
      </Stack>
    </Stack>
    <Button icon="share-outline" {...buttonProps} />
  </Card>
);

export default ExportCard;
