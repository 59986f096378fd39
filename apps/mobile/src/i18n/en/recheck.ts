export const recheck = {
  waitingTitle: 'Recheck',
  dueAt: 'Due at %{time}',
  dueTitle: 'Time to test again',
  treatedAt: 'Low treated at %{time}',
  enterReading: 'Enter the new reading',
  setTimer: "Set the phone's timer",
  timerLabel: 'Recheck glucose',
  timerSet: "The phone's timer is set",
  timerFailed: "Couldn't set the timer. Set one in your clock app.",
  doesNotRing: 'This countdown does not ring, so set a timer too.',
};
