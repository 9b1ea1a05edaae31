import { useNavigation } from "@react-navigation/native";
import { getNightDate } from "../../domain/dates";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { openDrinkDaySheet } from "../../stores/drinkDaySheetStore";
import { setPlanStatus } from "../../stores/plans";
import { showUndoToast } from "../../utils/toast";

const STATUS_MESSAGES = {
  done: "You saw it through.",
  skipped: "Plan skipped.",
  upcoming: "Plan reopened.",
};

export const usePlanActions = (plan) => {
  const navigation = useNavigation();

  const [changeStatus] = useAsyncAction(async (status) => {
    await setPlanStatus(plan, status);
    showUndoToast(STATUS_MESSAGES[status], () =>
      setPlanStatus(plan, plan.status),
    );
  });

  // The evening took place, so the plan is done. The drinking day is a record of its own.
  const reportDrink = () =>
    openDrinkDaySheet({
      date: getNightDate(plan.at),
      onSaved: () => setPlanStatus(plan, "done"),
    });

  const deleteWithUndo = useDeleteWithUndo("Plan", navigation.goBack);

  return { changeStatus, reportDrink, deletePlan: () => deleteWithUndo(plan) };
};
