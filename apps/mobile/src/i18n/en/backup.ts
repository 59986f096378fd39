export const backup = {
  title: 'Backup and restore',
  sections: {
    profiles: 'People',
    entries: 'Log entries',
    userFoods: 'My foods',
    savedMeals: 'Meals',
    favoriteFoods: 'Favourites',
    bookmarks: 'Bookmarks',
  },
  create: {
    title: 'Everything in one file',
    description: "Each person's factors, targets and log, with your foods and bookmarks.",
    action: 'Create backup',
    progress: 'Preparing the backup',
    failed: 'No backup was made',
    storageHint: "Check your phone's free storage and try again.",
    tooLarge:
      'Your data is over the %{maxMegabytes} MB that a backup can hold. Please tell us through Contact.',
    invalid:
      'A value on this phone is invalid. Correct it and try again, or tell us through Contact.',
    doneTitle: 'Backup file made',
    doneDescription: 'Check that it reached the place you chose, away from this phone.',
    privacyTitle: 'The file holds health data',
    privacyDescription: 'It has no password. Miqdar sends it nowhere: you choose where it goes.',
  },
  newPhone: {
    title: 'Moving to a new phone',
    create: { title: 'Create a backup', description: 'After the last dose that you log here.' },
    send: { title: 'Send the file', description: 'Save it on the new phone.' },
    restore: { title: 'Restore it', description: 'Miqdar offers this on the last step of setup.' },
  },
  restore: {
    title: 'Restore',
    action: 'Restore from a backup',
    description: 'Preview what it adds first',
    reading: 'Checking the file',
    writing: 'Restoring',
    confirm: 'Restore',
    chooseAnother: 'Choose another file',
    unchanged: 'Nothing on this phone was changed.',
    failed:
      "Couldn't restore, so nothing was changed. Check your phone's free storage and try again.",
  },
  preview: {
    madeAt: 'Backup made at %{time}',
    upToDateTitle: 'Nothing to add',
    upToDateDescription: 'This phone already has everything in this backup, or newer.',
    futureTitle: "Check this phone's date",
    futureDescription:
      'The backup is dated in the future. A dose dated in the future counts in full as active insulin.',
    separateTitle: 'These stay separate people',
    separateDescription:
      "Logs are never mixed, so one person's doses don't count as another's active insulin.",
    unnamed: 'Factors and log',
    previousName: 'Named %{name} on this phone',
    kinds: {
      added: 'From the backup',
      replaced: 'Newer in the backup',
      kept: 'Already on this phone',
      notInBackup: 'Only on this phone',
    },
    addedEntries: { one: '1 new entry', other: '%{count} new entries' },
    storedEntries: { one: '1 entry', other: '%{count} entries' },
    updatedCount: 'Updated: %{updatedCount}',
    skippedEntries: "Entries left out, as they are in another person's log here: %{skippedCount}",
    sharedTitle: 'Foods and articles',
    mergeNote: 'Nothing is deleted. Anything you deleted after this backup was made comes back.',
    nameHint: 'A name of their own shows whose dose is on screen.',
    backupName: 'Name for the person in the backup',
    storedName: 'Name for the person on this phone',
  },
  changes: {
    phone: 'This phone',
    backup: 'Backup',
    replaced: 'These values will be replaced',
    kept: "This phone's values stay",
    keep: "Keep this phone's values",
    units: 'Units',
    hours: 'Hours',
    contact: 'Number on the care sheet',
    confirmTitle: 'Replace these values?',
    confirmMessage:
      'Doses are worked out from your factors and units. Check that the backup has the ones you use today.',
    confirm: 'Replace and restore',
  },
  done: {
    title: 'Your data is restored',
    description:
      'Before the next dose, check that these are still the factors your doctor gave you.',
    dosesTitle: 'Any insulin given in the last few hours?',
    dosesDescription:
      'The backup has no dose after %{time}. Add any that the log lacks, so it counts as active insulin.',
  },
  problems: {
    tooLarge: {
      title: 'This file is too large',
      description: 'A Miqdar backup is at most %{maxMegabytes} MB.',
    },
    foreign: {
      title: 'This is not a Miqdar backup',
      description: 'Choose the file whose name starts with %{filePrefix}, as Miqdar saved it.',
    },
    truncated: {
      title: 'This backup is incomplete or damaged',
      description: 'The file was cut short or edited. Download or send the original again.',
    },
    newerVersion: {
      title: 'This backup needs a newer Miqdar',
      description: 'Update the app, then restore the file again.',
    },
    invalidStructure: {
      title: 'This backup is damaged',
      description:
        'Part of it is missing or was changed. Use the original file or make a new backup.',
    },
    invalidRecord: {
      title: 'This backup has an invalid value',
      description: 'Use the original file or make a new backup.',
    },
    unreadable: {
      title: "Couldn't open the file",
      description:
        'It may not be a Miqdar backup. If it is one, save it to this phone and choose it again.',
    },
    entryLocation: 'Entry of %{date}, %{time}',
    location: '%{section}, item %{recordNumber}',
    fields: { glucoseMgdl: 'Glucose', carbsG: 'Carbs', insulinUnits: 'Insulin' },
  },
};
