export const safety = {
  carePlan: 'Your care plan comes first',
  sources: 'Sources: %{names}.',
  reviewStatus:
    'Written for children with type 1 diabetes, partly from summaries of these sources. No clinician has reviewed this page.',
  goodToKnow: 'Good to know',
  low: {
    title: 'Treating a low',
    summary: 'Fast sugar, then test again in 15 minutes',
    condition: 'Under %{lowGlucose}, or LO',
    action: 'Give fast sugar now',
    actionDetail: 'Only if the child is awake and can swallow.',
    cannotSwallow: 'Unconscious or cannot swallow?',
    steps: {
      give: {
        title: 'Give juice, or sugar in water',
        description: 'A regular soft drink works too. Not diet drinks, chocolate or whole milk.',
      },
      retest: {
        title: 'Test again after 15 minutes',
        description: 'Use a finger-stick. Sensors trail behind the blood.',
      },
      repeat: {
        title: 'Still low? Give the same again',
        description:
          'Test after 15 more minutes. A low that will not come up needs emergency care.',
      },
      eat: {
        title: 'After recovery, give food',
        description:
          'The meal if it is due. Otherwise a snack of about 15 g of carbs, such as bread or milk.',
      },
    },
    amounts: {
      grams: 'g of carbs',
      teaspoons: { one: 'About 1 teaspoon of sugar', other: 'About %{count} teaspoons of sugar' },
      doctor: "Your doctor's amount",
      small: 'Weight under 15 kg',
      medium: 'Weight 15 to 30 kg',
      large: 'Weight over 30 kg',
      note: "The calculator does not know weight, so it shows at least 15 g. Ask your doctor for your child's own amount.",
    },
    notes: {
      serious:
        'Under %{severeLowGlucose} is serious. If the meter shows LO, treat first and test afterwards.',
      noInsulin: 'Give no insulin for the carbs that treat a low.',
      tablets:
        'Glucose tablets work fastest. One is about 4 g, and is only for children over 4 who chew safely.',
      signs:
        'Signs: trembling, sweat, pale skin, hunger, dizziness or confusion. In a toddler it may be only a tantrum or unusual silence.',
      team: 'Tell your doctor or diabetes team about lows that repeat, have no clear cause or come without warning.',
    },
    sources:
      "ISPAD 2022 guideline on hypoglycaemia; BC Children's, UC Davis Children's and Nationwide Children's hospitals; OneTouch meter manual",
  },
  unconscious: {
    title: 'Cannot swallow',
    summary: 'Unconscious or having a seizure',
    condition: 'Unconscious, having a seizure or unable to swallow',
    action: 'Give nothing by mouth',
    actionDetail: 'Lay the child on one side, give glucagon and call an ambulance.',
    steps: {
      position: {
        title: 'Lay the child on one side',
        description: 'No food or drink: it can choke them.',
      },
      glucagon: {
        title: 'Give glucagon',
        description: 'As your doctor prescribed. No glucagon at hand? Call an ambulance at once.',
      },
      call: {
        title: 'Call an ambulance',
        description: 'This is an emergency, whatever the meter shows.',
      },
      watch: { title: 'Keep watching', description: 'Vomiting is common after glucagon.' },
      sugar: {
        title: 'Once awake, give sugar',
        description: 'By mouth, and only when the child can swallow.',
      },
    },
    notes: {
      review: 'One severe low makes another more likely. Ask the doctor to review the doses.',
      fasting: 'Glucagon is weaker after a long fast.',
      carers: 'Every carer should have glucagon and be taught to use it.',
    },
    sources:
      "ISPAD 2022 guideline on hypoglycaemia; BC Children's and UC Davis Children's hospitals",
  },
  ketones: {
    title: 'High glucose and ketones',
    summary: 'What each ketone result means',
    condition: 'Above %{highGlucose}, HI, or unwell',
    action: 'Test ketones now',
    actionDetail: 'If the meter shows HI, also test glucose again and call the doctor now.',
    steps: {
      plan: {
        title: 'With ketones, use the sick-day plan',
        description:
          'Give extra insulin only as your doctor prescribed, and treat a low first. The everyday correction in this app is not a sick-day plan.',
      },
    },
    notes: {
      washHands:
        'If a result surprises you and the child feels well, wash and dry the hands and test again.',
      spoiledInsulin: 'Unexplained high readings can mean spoiled insulin.',
      exercise: 'Put off exercise while blood ketones are 0.6 or more.',
    },
    sources:
      "ISPAD 2022 guidelines on sick days, insulin and exercise; Royal Children's, Alder Hey and University College London hospitals; NHS; OneTouch and Philips meter manuals",
  },
  illness: {
    title: 'Sick days',
    summary: 'Fever, vomiting or not eating',
    condition: 'Whenever the child is unwell',
    action: 'Never stop insulin',
    actionDetail:
      'Not even if the child does not eat. Your doctor or diabetes team may raise or lower the dose.',
    steps: {
      test: {
        title: 'Test glucose every 1 to 2 hours',
        description:
          'Test ketones at least every 2 to 4 hours, even if glucose is normal or low. An adult supervises, for teenagers too.',
      },
      drink: {
        title: 'Offer frequent sips',
        description: 'Drinks with sugar below %{highGlucose}. Sugar-free drinks above it.',
      },
      call: {
        title: 'Call your doctor or diabetes team early',
        description: 'Especially if the child is under 5, fever continues or the cause is unclear.',
      },
    },
    notes: {
      vomiting:
        'Assume that vomiting means too little insulin until shown otherwise: test glucose and ketones.',
      direction: 'Fever tends to raise glucose. Stomach infections tend to lower it.',
      kit: 'Keep a kit at home: glucose and ketone strips, spare insulin, glucagon, the written plan and phone numbers.',
    },
    sources:
      "ISPAD 2022 guideline on sick days; Royal Children's and University College London hospitals; NHS",
  },
  dangerSigns: {
    title: 'Any of these? Go to emergency care now',
    description: 'One sign is enough, whatever the readings.',
    breathing: 'Deep or fast breathing',
    drowsiness: 'Drowsy or confused',
    vomiting: 'Vomiting for over 2 hours',
    drinking: 'Cannot drink',
    pain: 'Strong stomach pain',
    breath: 'Fruity breath',
  },
  noImprovement: {
    title: 'Not improving? Go to emergency care',
    description:
      'Go if ketones above 1.5 do not fall with treatment, glucose still climbs after extra insulin, or a low will not come up.',
  },
  ketoneTable: {
    title: 'Find the ketone result',
    description: 'Blood ketones are in mmol/L. This is not the glucose reading.',
    urine: 'Urine strip: %{result}',
    overlap:
      'A blood test is best, because urine trails by hours. If a urine result fits two rows, follow the more urgent one.',
    normal: {
      range: 'Under 0.6',
      urine: 'negative',
      meaning: 'Normal',
      action: 'Usual care. Recheck high glucose in 2 hours.',
    },
    raised: {
      range: '0.6 to 1.4',
      urine: 'small to moderate',
      meaning: 'Raised',
      action: 'Follow the sick-day plan, give fluids and retest in 2 hours.',
    },
    high: {
      range: '1.5 to 2.9',
      urine: 'moderate to large',
      meaning: 'Risk of ketoacidosis',
      action: 'Call your doctor or diabetes team now.',
    },
    emergency: {
      range: '3.0 or more',
      urine: 'large',
      meaning: 'Possible ketoacidosis',
      action: 'Go to the emergency department.',
    },
  },
};
