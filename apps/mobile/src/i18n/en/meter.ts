export const meter = {
  heading: 'A glucose meter, ordered online',
  openShop: 'Open the shop',
  shopHost: 'Opens %{host} in your browser',
  noLink: {
    title: 'No shop link is available right now',
    description: 'Your pharmacy or diabetes team can help you find a meter.',
  },
  logReading: { title: 'Already have a meter?', description: 'Log a reading' },
};
