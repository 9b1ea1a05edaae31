import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { BREATHING_CYCLE_MS, getBreathingPhase } from "../../domain/breathing";

const CUES = { inhale: "Breathe in", hold: "Hold", exhale: "Breathe out" };

// This animation is the timer for the cues, so it runs under Reduce Motion too.
const createCycleAnimation = () =>
  withRepeat(
    withTiming(BREATHING_CYCLE_MS, {
      duration: BREATHING_CYCLE_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    }),
    -1,
    false,
    undefined,
    ReduceMotion.Never,
  );

/**
 * Repeats the breathing cycle on the UI thread while `isRunning`, with a haptic and a spoken cue
 * at each phase. Returns the shared value `elapsedMs` within the cycle, and the text of the `cue`.
 */
export const useBreathingCycle = (isRunning) => {
  const elapsedMs = useSharedValue(0);
  const [phase, setPhase] = useState("inhale");

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    elapsedMs.set(createCycleAnimation());
    return () => {
      cancelAnimation(elapsedMs);
      elapsedMs.set(0);
    };
  }, [elapsedMs, isRunning]);

  useAnimatedReaction(
    () => getBreathingPhase(elapsedMs.get()),
    (currentPhase, previousPhase) => {
      if (currentPhase !== previousPhase) {
        scheduleOnRN(setPhase, currentPhase);
      }
    },
  );

  useEffect(() => {
    if (isRunning) {
      impactAsync(ImpactFeedbackStyle.Medium);
      AccessibilityInfo.announceForAccessibility(CUES[phase]);
    }
  }, [isRunning, phase]);

  return { elapsedMs, cue: CUES[phase] };
};
