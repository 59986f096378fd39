export const shell = {
  tabs: { home: 'Home', calculator: 'Calculator', foods: 'Foods', newEntry: 'New log entry' },
  failure: {
    database: {
      title: "Couldn't open your data",
      description:
        "Nothing has been deleted. Check your phone's free storage and that Miqdar is up to date, then try again.",
    },
    render: {
      title: 'Something went wrong',
      description: 'Everything you saved is still on this phone.',
    },
    carePlan: "Need a dose now? Follow your doctor's written plan.",
  },
};
