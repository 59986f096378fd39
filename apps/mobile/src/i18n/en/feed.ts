export const feed = {
  allLanguages: 'All languages',
  showAllLanguages: 'Show all languages',
  refresh: 'Refresh',
  lastSync: 'Last updated %{time}',
  syncFailed: "Couldn't update",
  syncFailedDescription: "We couldn't reach Miqdar's library. Check your connection and try again.",
  linkFailed: "Couldn't open link",
};
