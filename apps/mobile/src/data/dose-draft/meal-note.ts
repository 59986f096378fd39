import { NOTE_MAX_LENGTH } from '../../database/schema';

// Food names contain commas.
const SEPARATOR = ' + ';
const OMISSION_SUFFIX = `${SEPARATOR}…`;

/** Joins as many whole names as fit in a log entry's note. */
export function createMealNote(foodNames: string[]): string {
  const note = [...new Set(foodNames)].join(SEPARATOR);
  if (note.length <= NOTE_MAX_LENGTH) return note;

  const maxEndIndex = NOTE_MAX_LENGTH - OMISSION_SUFFIX.length;
  const separatorIndex = note.lastIndexOf(SEPARATOR, maxEndIndex);
  return note.slice(0, separatorIndex === -1 ? maxEndIndex : separatorIndex) + OMISSION_SUFFIX;
}
