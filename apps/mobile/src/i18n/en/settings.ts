export const settings = {
  title: 'Settings',
  groups: { display: 'Display and units', data: 'Your data' },
  profileDescription: 'Factors, targets and pen',
  peopleDescription: 'A separate log and factors for each person',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  exchangePoints: 'Exchange points',
  reports: 'Reports and care sheet',
  backup: 'Backup and restore',
  foodSources: 'Food sources',
  deleteAll: {
    action: 'Delete all my data',
    title: 'Delete all your data?',
    message:
      'Every log, profile, food, bookmark and message on this phone will be erased. This cannot be undone.',
    confirm: 'Delete everything',
  },
  privacy: {
    title: 'Privacy',
    statement: 'Miqdar collects no user data and shares none with third parties.',
    summary: 'No account, no ads, no analytics.',
    storage: {
      title: 'Health data stays on this phone',
      description:
        'Readings, doses, factors and foods are stored only here. They are left out of iCloud and Android backups, so make your own backup before you change phones.',
    },
    messages: {
      title: 'Sent only when you choose',
      description:
        'A question or a registration reaches our team only when you send it, and holds only what you typed. To have it erased, ask us through Contact.',
    },
    files: {
      title: 'You decide where files go',
      description:
        'Reports, care sheets, spreadsheets and backups are made on this phone and hold health data. Miqdar sends them nowhere: you pick who receives each one.',
    },
    feed: {
      title: 'Articles and videos are downloads',
      description:
        'As on any website, the server that delivers them sees your network address. Our server keeps no record of it.',
    },
    deletion: {
      title: 'Delete at any time',
      description:
        '"Delete all my data" in Settings erases everything Miqdar keeps on this phone, exported files included. Copies that you shared stay where you sent them.',
    },
  },
};
