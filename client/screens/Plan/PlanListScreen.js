import { StyleSheet } from "react-native";
import {
  ContentList,
  IconButton,
  QueryFallback,
  ScreenFrame,
} from "../../components";
import PlanListHeader from "./components/PlanListHeader";
import PlanRow from "./components/PlanRow";
import { usePlanSections } from "./usePlanSections";

const createRows = (sectionTitle, plans, isPast) =>
  plans.map((plan, index) => ({
    plan,
    isPast,
    sectionTitle: index === 0 ? sectionTitle : null,
    isLast: index === plans.length - 1,
  }));

// While the two queries reload, a plan that changed section is briefly in both.
const getRowKey = ({ plan, isPast }) => `${isPast}:${plan.id}`;

const renderRow = ({ item }) => <PlanRow {...item} />;

const PlanListScreen = ({ navigation }) => {
  const sections = usePlanSections();
  const handleCreate = () => navigation.navigate("PlanEditor");
  const rows = [
    ...createRows("Coming up", sections.laterPlans, false),
    ...createRows("Past plans", sections.pastPlans, true),
  ];

  return (
    <ScreenFrame
      isTabRoot
      title="Plan"
      actions={
        <IconButton
          icon="add"
          label="New plan"
          variant="primary"
          onPress={handleCreate}
        />
      }
    >
      {sections.status === "ready" ? (
        <ContentList
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          onEndReached={sections.loadNextPage}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <PlanListHeader
              nextPlan={sections.nextPlan}
              passedPlans={sections.passedPlans}
              hasPastPlans={sections.pastPlans.length > 0}
              onCreate={handleCreate}
            />
          }
        />
      ) : (
        <QueryFallback query={sections} />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { gap: 0 },
});

export default PlanListScreen;
