import { SunriseScreen } from "../../components";
import { getNextMilestone } from "../../domain/milestones";
import { useIsDiscreet } from "../../hooks/useIsDiscreet";
import { useIsPlanFirst } from "../../hooks/useIsPlanFirst";
import { useProfile } from "../../hooks/useProfile";
import { useProgress } from "../../hooks/useProgress";
import KeepCopyCard from "../Data/components/KeepCopyCard";
import CelebrationHost from "../Journey/components/CelebrationHost";
import CurrentTimelineCard from "../Journey/components/CurrentTimelineCard";
import TonightPlanCard from "../Plan/components/TonightPlanCard";
import ReasonsCard from "../Reasons/components/ReasonsCard";
import DayCountHero from "./components/DayCountHero";
import DryMonthCard from "./components/DryMonthCard";
import QuickActionRow from "./components/QuickActionRow";
import SummaryCard from "./components/SummaryCard";
import WeeklyLimitCard from "./components/WeeklyLimitCard";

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
        <DayCountHero
          profile={profile}
          progress={progress}
          isDiscreet={isDiscreet}
        />
      }
    >
      {isPlanFirst && <TonightPlanCard />}
      {!isDiscreet && (
        <>
          {profile.goalType === "dry_month" && (
            <DryMonthCard profile={profile} progress={progress} />
          )}
          {profile.goalType === "cut_down" && (
            <WeeklyLimitCard profile={profile} progress={progress} />
          )}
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
      <ReasonsCard />
      {!isDiscreet && <CurrentTimelineCard progress={progress} />}
      <KeepCopyCard />
    </SunriseScreen>
  );
};

export default TodayScreen;
