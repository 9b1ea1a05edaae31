import { EmptyState, PagedList, ScreenFrame } from "../../components";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useToday } from "../../hooks/useToday";
import { loadUrgePage } from "../../stores/urges";
import UrgeCard from "./components/UrgeCard";

const UrgeListScreen = ({ navigation }) => {
  const query = usePagedQuery(loadUrgePage, {}, ["Urge"]);
  const today = useToday();

  return (
    <ScreenFrame title="Craving history">
      <PagedList
        query={query}
        renderItem={({ item: urge }) => (
          <UrgeCard
            urge={urge}
            today={today}
            onPress={() =>
              navigation.navigate("UrgeEditor", { urgeId: urge.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="pulse"
            color="secondary"
            title="No cravings logged"
            message="When one comes, Morrow helps you through it and keeps a note of what worked."
            actionLabel="Log a craving"
            onAction={() => navigation.navigate("Craving", { step: "reason" })}
          />
        }
      />
    </ScreenFrame>
  );
};

export default UrgeListScreen;
