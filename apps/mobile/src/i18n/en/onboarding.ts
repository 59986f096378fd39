export const onboarding = {
  tagline: 'Your everyday diabetes companion.',
  benefits: {
    doses: 'Doses, worked out step by step',
    foods: 'Carbs in our dishes, offline',
    log: 'A log that stays on your phone',
  },
  continueInLanguage: 'Continue in English',
  step: '%{stepNumber} of %{stepCount}',
  units: {
    title: 'Your units',
    question: 'Which one looks like your meter?',
    mgdl: 'Whole numbers',
    mmol: 'With a decimal point',
  },
  disclaimer: {
    title: 'Before you start',
    doctor: {
      title: 'Review every result with your doctor',
      description:
        'Miqdar does the arithmetic. It does not replace your doctor or prescribe treatment.',
    },
    inputs: {
      title: 'A result is only as right as its numbers',
      description: 'Check the reading, the carbs and the factors before every dose.',
    },
    emergency: {
      title: 'In an emergency, call an ambulance',
      description: 'Unconsciousness, a seizure or fast, deep breathing needs medical help at once.',
    },
    accept: 'I understand, and I will review calculated doses with the treating doctor.',
    start: 'Start',
  },
};
