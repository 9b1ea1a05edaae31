import {
  EmptyState,
  IconButton,
  ScreenFrame,
  ScrollContent,
} from "../../components";
import { useRecordStore } from "../../stores/recordStore";
import ReasonList from "./components/ReasonList";

const ReasonListScreen = ({ navigation }) => {
  const reasons = useRecordStore((state) => state.reasons);
  const handleAdd = () => navigation.navigate("ReasonEditor");

  return (
    <ScreenFrame
      title="Your reasons"
      actions={
        <IconButton
          variant="primary"
          icon="add"
          label="New reason"
          onPress={handleAdd}
        />
      }
    >
      {reasons.length > 0 ? (
        <ReasonList
          reasons={reasons}
          onEdit={(reasonId) =>
            navigation.navigate("ReasonEditor", { reasonId })
          }
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="heart"
            title="Why are you doing this?"
            message="Write it down while it's clear, and Morrow will show it to you when a craving comes."
            actionLabel="Write a reason"
            onAction={handleAdd}
          />
        </ScrollContent>
      )}
    </ScreenFrame>
  );
};

export default ReasonListScreen;
