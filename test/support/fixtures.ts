/** Sunday 10 January 2027, 14:00 in Africa/Cairo, the time zone of every test. */
export const NOW_MS = Date.parse('2027-01-10T14:00:00+02:00');

/** The factors of a total daily dose of 25 units. */
export const FACTORS = { tdd: 25, carbRatio: 20, isf: 72 };
