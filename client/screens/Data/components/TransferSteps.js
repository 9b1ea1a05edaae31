import { ListRow, ListSection } from "../../../components";

const TransferSteps = () => (
  <ListSection title="Moving from another phone?">
    <ListRow
      icon="share-outline"
      color="secondary"
      title="Export there"
      description="In Morrow's Settings, choose Export everything."
    />
    <ListRow
      icon="swap-horizontal-outline"
      color="secondary"
      title="Send the file here"
      description="Save it to this phone or to your cloud drive, then choose it above."
    />
  </ListSection>
);

export default TransferSteps;
