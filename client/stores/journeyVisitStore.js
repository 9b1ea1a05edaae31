import { createStore } from "./createStore";

/** `isRevealed` is true from a tap on "Show" in discreet mode until that visit to Journey ends. */
export const useJourneyVisitStore = createStore({ isRevealed: false });

export const revealJourney = () =>
  useJourneyVisitStore.setState({ isRevealed: true });

export const endJourneyVisit = () =>
  useJourneyVisitStore.setState({ isRevealed: false });
