export const home = {
  offlineDescription: 'The calculator, log and foods still work.',
  treatLow: 'Low glucose? Treat it now',
  lastReading: 'Last reading · %{age}',
  lastRapid: 'Last rapid',
  lastBasal: 'Last basal',
  activeInsulin: 'Active insulin',
  activeInsulinCaption: 'from the log',
  notLogged: 'not logged',
  empty: {
    title: 'How is glucose today?',
    description: 'Log a reading and it appears here, with the latest doses.',
    action: 'Log a reading',
  },
};
