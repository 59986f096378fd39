import type { RatioPeriod } from '@miqdar/clinical';

export function createRatioPeriod(
  name: string,
  startHour: number,
  endHour: number,
  carbRatio = 10,
  isf = 50,
): RatioPeriod {
  return { id: name, name, startMinute: startHour * 60, endMinute: endHour * 60, carbRatio, isf };
}
