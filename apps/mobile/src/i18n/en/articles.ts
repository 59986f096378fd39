export const articles = {
  search: 'Search articles',
  category: 'Topic',
  allCategories: 'All topics',
  bookmarksTitle: 'Bookmarks',
  showBookmarks: 'Show bookmarks',
  showAll: 'Show all articles',
  clearFilters: 'Browse articles',
  addBookmark: 'Add bookmark',
  removeBookmark: 'Remove bookmark',
  bookmarked: 'Bookmarked',
  latest: 'Latest',
  readingTime: { one: '1 min read', other: '%{count} min read' },
  offline: {
    title: 'Connect to load articles',
    description: 'Once loaded, they stay on your phone to read without internet.',
  },
  empty: {
    title: 'No articles yet',
    description: 'Answers to the questions that families ask most will appear here.',
  },
  noMatches: {
    title: 'No articles found',
    description: 'Try another word or topic.',
  },
  noBookmarks: {
    title: 'No bookmarks yet',
    description: 'Tap the bookmark at the top of an article to keep it here.',
  },
  otherLanguagesOnly: 'No articles in English yet',
  notFound: {
    title: 'This article is not available',
    description: 'It was removed, or has not reached this phone yet.',
  },
  contact: { title: 'Still have a question?', description: 'Send it to the Miqdar team' },
};
