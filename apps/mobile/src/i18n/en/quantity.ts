export const quantity = {
  gramsSymbol: 'g',
  unitsSymbol: 'units',
  unitsWord: { one: 'unit', other: 'units' },
  gramsWord: { one: 'gram', other: 'grams' },
  exchangeGrams: 'Grams per exchange point',
  exchangeGramsHint:
    'Clinics count a point as 10, 12 or 15 g of carbs. Use the size your clinic taught you.',
  errors: {
    empty: 'Enter a number',
    notANumber: 'Use digits only, with up to two decimals.',
    outOfRange: 'Enter a number from %{min} to %{max}',
    tddOutOfRange: 'Enter a daily dose between %{min} and %{max} units',
  },
};
