export const videos = {
  unavailable: 'Video unavailable, try again',
  more: 'More videos',
  showAll: 'Show all videos',
  offline: {
    title: 'Connect to load videos',
    description: 'Videos play only with an internet connection.',
  },
  empty: {
    title: 'No videos yet',
    description: 'Short answers to common questions will appear here.',
  },
  otherLanguagesOnly: 'No videos in English yet',
  notFound: {
    title: 'This video is not available',
    description: 'It was removed, or has not reached this phone yet.',
  },
};
