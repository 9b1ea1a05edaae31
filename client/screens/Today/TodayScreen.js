import { SunriseScreen } from "../../components";
import { getNextMilestone } from "../../domain/milestones";
import { useIsDiscreet } from "../../hooks/useIsDiscreet";
import { useIsPlanFirst } from "../../hooks/useIsPlanFirst";
import { useProfile } from "../../hooks/useProfile";
import { useProgress } from "../../hooks/useProgress";
import KeepCopyCard from "../Data/components/KeepCopyCard";
import CelebrationHost from "../Journey/components/CelebrationHost";
import CurrentTimelineCard from "../Journey/components/CurrentTimelineCard";
import LastNightOutcomeCard from "../Plan/components/LastNightOutcomeCard";
import TonightPlanCard from "../Plan/components/TonightPlanCard";
import ReasonsCard from "../Reasons/components/ReasonsCard";
import DayCountHero from "./components/DayCountHero";
import GoalCard from "./components/GoalCard";
import QuickActionRow from "./components/QuickActionRow";
import RunCaption from "./components/RunCaption";
import SummaryCard from "./components/SummaryCard";

const DISCREET_SUN_ELEVATION = 0.5;

const TodayScreen = () => {
  const profile = useProfile();
  const progress = useProgress();
  const isPlanFirst = useIsPlanFirst();
  const isDiscreet = useIsDiscreet();
  const milestone = getNextMilestone(progress);

  return (
    <SunriseScreen
      heroHeight={268}
      sunElevation={
        isDiscreet ? DISCREET_SUN_ELEVATION : milestone.completedFraction
      }
      sunPosition={0.8}
      hero={
        <DayCountHero dayCount={progress.dayCount} isDiscreet={isDiscreet} />
      }
    >
      <RunCaption progress={progress} isDiscreet={isDiscreet} />
      {isPlanFirst && <TonightPlanCard />}
      {!isDiscreet && (
        <>
          <GoalCard progress={progress} />
          <SummaryCard
            profile={profile}
            progress={progress}
            milestone={milestone}
          />
        </>
      )}
      <QuickActionRow />
      {!isDiscreet && <CelebrationHost progress={progress} />}
      {!isPlanFirst && <TonightPlanCard />}
      <LastNightOutcomeCard />
      <ReasonsCard />
      {!isDiscreet && <CurrentTimelineCard progress={progress} />}
      <KeepCopyCard />
    </SunriseScreen>
  );
};

export default TodayScreen;
