export const guide = {
  quotedLabel: '“%{label}”',
  example: 'Example',
  open: 'Open %{name}',
  next: 'Next in the guide',
  groups: {
    safety: 'When you need to act fast',
    calculator: 'Calculating doses',
    daily: 'Every day',
    family: 'Doctor, school and family',
    more: 'Learn and ask',
  },
  featured: {
    title: 'A meal dose, step by step',
    total: 'Total',
  },
  samples: {
    search: 'rice',
    firstChild: 'Layla',
    secondChild: 'Omar',
    question: 'When do I test again after a low?',
    reply: 'After 15 minutes, with a finger-stick.',
  },
  factors: {
    title: 'Dose factors',
    summary: 'What CR, ISF and RF mean',
    enter: {
      title: 'Start in %{factorsTab}',
      description:
        'Type the %{tddField}, rapid and basal together, then tap %{saveFactors}. If your doctor gave you factors, type those: they come first.',
    },
    carbRatio: {
      title: 'CR is for food',
      description:
        'The carb ratio is how many grams of carbs 1 unit of insulin covers. In the example, 1 unit covers %{carbRatio}\u00a0g.',
    },
    isf: {
      title: 'ISF is for highs',
      description:
        'The sensitivity factor, or correction factor, is how far 1 unit lowers glucose. In the example, by %{isf}.',
    },
    raiseFactor: {
      title: 'RF is for lows',
      description:
        'The raise factor is how far 1 g of carbs raises glucose. In the example, by %{raiseFactor}.',
    },
  },
  meal: {
    title: 'A meal dose',
    summary: 'A worked example',
    carbs: {
      title: 'Insulin for the food',
      description:
        'The meal has %{carbsG}\u00a0g of carbs and 1 unit covers %{carbRatio}\u00a0g, so it needs %{mealDose}.',
    },
    correction: {
      title: 'Insulin for the high',
      description:
        'Glucose is %{glucose} and the target is %{target}. One unit lowers it by %{isf}, so it needs %{correctionDose}.',
    },
    total: {
      title: 'Add them up',
      description:
        "Active insulin from earlier doses is taken off; here there is none. Rounded down to the pen's step, the total is %{totalDose}.",
    },
    save: {
      title: 'Review, then save',
      description:
        'Your own numbers will differ: review results with your doctor. Tap %{saveDose} so that the next dose counts this one.',
    },
  },
  correction: {
    title: 'A correction',
    summary: 'Bring a high reading back to target',
    enter: {
      title: 'Type the reading',
      description: 'Use %{correctionTab} when glucose is high and no meal is due.',
    },
    activeInsulin: {
      title: 'Check %{activeInsulinField}',
      description:
        'It is rapid insulin still working, filled in from your log. Log any missing dose first: one dose on top of another can cause a low.',
    },
    ketones: {
      title: 'Above %{ketoneGlucose}, test ketones',
      description: "With ketones, follow your doctor's sick-day plan instead.",
    },
  },
  low: {
    title: 'Carbs for a low',
    summary: 'How much to give, and when to recheck',
    enter: {
      title: 'Type the reading in %{lowTab}',
      description: 'The red bar on Home opens it. If the meter shows LO, tap LO.',
    },
    give: {
      title: 'Give the amount it works out for you',
      description:
        'It comes in grams, and as juice or sugar. Small children often need less: save the %{doctorAmountField} in %{profile}.',
    },
    recheck: {
      title: 'Save and recheck',
      description:
        'Miqdar counts down 15 minutes, then asks for a new reading. The countdown itself does not ring.',
    },
  },
  foods: {
    title: 'Counting carbs',
    summary: 'Food Search and exchange points',
    search: {
      title: 'Find the food and set the portion',
      description:
        'Search in Arabic or English, even offline. Tap a food, then set its servings or its weight.',
    },
    points: {
      title: 'Read grams or exchange points',
      description:
        'A point is a fixed amount of carbs. Yours is %{exchangeGrams}\u00a0g, so %{twoPointsG}\u00a0g is 2 points. Match it to your clinic in %{settings}.',
    },
    send: {
      title: 'Send the carbs to the calculator',
      description: 'Tap %{useInMealDose}, or collect a whole plate with %{addToMeal}.',
    },
    own: {
      title: 'Add what is missing',
      description: '%{addOwnFood} takes a package label or a family recipe.',
    },
  },
  log: {
    title: 'Keeping the log',
    summary: 'Readings, carbs and insulin, day by day',
    add: {
      title: 'Tap + in the bottom bar',
      description: 'Enter glucose, carbs or insulin. Any one of them is enough.',
    },
    review: {
      title: 'Review the day and the week',
      description:
        '%{log} shows a table for each day and a chart of 7 or 30 days. The shaded band is the target range.',
    },
    edit: { title: 'Correct a mistake', description: 'Tap a row to edit or delete it.' },
  },
  settings: {
    title: 'Units and targets',
    summary: 'Match your meter, pen and care plan',
    unit: {
      title: 'Match the meter',
      description:
        'Open %{settings} from the top of Home. The %{unitField} must be the one that your meter shows.',
    },
    targets: {
      title: 'Match the care plan',
      description: "%{profile} holds the targets, the pen's step and %{ratioPeriods}.",
    },
    erase: {
      title: 'Your data is yours',
      description: 'Health data stays on this phone. %{deleteAll} erases it for good.',
    },
  },
  reports: {
    title: 'Reports',
    summary: 'For the clinic, school or grandparents',
    doctor: {
      title: "Before a visit: the doctor's report",
      description:
        'In %{settings}, open %{reports}. Choose 14, 30 or 90 days, in Arabic or English.',
    },
    careSheet: {
      title: 'For other carers: the care sheet',
      description:
        'One page with the steps for a low, dose tables and numbers to call. Review it with your doctor, and make a new one when the factors change.',
    },
    share: {
      title: 'You choose where it goes',
      description: 'The file holds health data. Miqdar sends it nowhere by itself.',
    },
  },
  backup: {
    title: 'Backup',
    summary: 'Keep your log when you change phones',
    create: {
      title: 'Make a backup file',
      description:
        'In %{settings}, open %{backup}. One file holds every person, log, food and bookmark.',
    },
    keep: {
      title: 'Keep it off this phone',
      description:
        'Miqdar has no other copy of your data. Anyone who has the file can read it, so choose somewhere private.',
    },
    restore: {
      title: 'Restore it on the new phone',
      description:
        'Choose the file during setup or in %{settings}. You see what it adds before anything changes.',
    },
  },
  people: {
    title: 'A second child',
    summary: 'Separate factors and a log for each',
    add: {
      title: 'Add the person',
      description:
        'In %{settings}, open %{people} and tap %{addPerson}. Then set their own factors.',
    },
    switch: {
      title: 'Switch from Home',
      description: 'Tap the name at the top. Switching clears the calculator and the meal.',
    },
    check: {
      title: 'Check the name before every dose',
      description: 'The same meal can need very different doses. The name is on every result.',
    },
  },
  library: {
    title: 'Articles and videos',
    summary: 'Answers to common questions',
    read: {
      title: 'Read, even offline',
      description: 'Once loaded, articles stay on your phone. Pull the list down to get new ones.',
    },
    bookmark: {
      title: 'Find it again',
      description: 'Search by any word, or tap the bookmark at the top of an article.',
    },
    watch: {
      title: 'Watch with a connection',
      description: 'Open %{videos} and tap one to play it.',
    },
  },
  contact: {
    title: 'Asking the team',
    summary: 'Send a question and read the reply',
    write: {
      title: 'Write it in %{contact}',
      description: 'Replies never prescribe medicines, and messages are not for emergencies.',
    },
    send: {
      title: 'No signal? Send it anyway',
      description: 'It waits as %{pending} and goes out when Miqdar is open and online.',
    },
    reply: {
      title: 'Come back for the reply',
      description: 'It appears in %{messages}. Miqdar sends no notification.',
    },
  },
  meter: {
    title: 'Getting a meter',
    summary: 'Order a glucose meter online',
    shop: {
      title: 'Tap %{openShop}',
      description:
        'When a link is available, it opens in your browser. Nothing is sold inside Miqdar.',
    },
    unit: {
      title: "Check the new meter's unit",
      description: 'Meters show mg/dL or mmol/L. Choose the same unit in %{settings}.',
    },
  },
};
