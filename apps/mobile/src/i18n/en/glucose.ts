export const glucose = {
  unitLabel: 'Glucose unit',
  units: { mgdl: 'mg/dL', mmol: 'mmol/L' },
  meterShows: 'Meter shows %{meterLimit}',
  classes: {
    veryLow: 'Very low',
    low: 'Low',
    inRange: 'In range',
    high: 'High',
    veryHigh: 'Very high',
  },
  errors: {
    outOfRange: 'Enter a reading from %{min} to %{max}.',
    fraction: 'A reading in mg/dL is a whole number.',
    mayBeMmol: 'Your meter may show mmol/L: check the unit in Settings.',
    mayBeMgdl: 'Your meter may show mg/dL: check the unit in Settings.',
    mayBeLowInMgdl: 'Your meter may show mg/dL. In mg/dL this is a low: treat it now.',
    useMeterButton: 'If the meter shows %{meterLimit}, tap %{meterLimit}.',
  },
  warnings: {
    meterLow: {
      title: 'LO is a severe low',
      description: 'Give fast sugar now if they can swallow, then test again.',
    },
    severeLow: {
      title: 'Severe low',
      description: 'Give fast sugar now if they can swallow. See the steps.',
    },
    checkKetones: {
      title: 'Check ketones',
      description: 'Glucose is very high. See what each ketone result means.',
    },
    meterHigh: {
      title: 'HI is dangerously high',
      description: 'Test again, check ketones and call the doctor now.',
    },
  },
};
