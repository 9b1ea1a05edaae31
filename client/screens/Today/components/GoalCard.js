import { useProfile } from "../../../hooks/useProfile";
import DryMonthCard from "./DryMonthCard";
import WeeklyLimitCard from "./WeeklyLimitCard";

const CARDS_BY_GOAL_TYPE = {
  dry_month: DryMonthCard,
  cut_down: WeeklyLimitCard,
};

const GoalCard = ({ progress }) => {
  const profile = useProfile();
  const GoalTypeCard = CARDS_BY_GOAL_TYPE[profile.goalType];
  return GoalTypeCard ? (
    <GoalTypeCard profile={profile} progress={progress} />
  ) : null;
};

export default GoalCard;
