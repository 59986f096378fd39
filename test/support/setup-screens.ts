import { pressButton, pressControl } from './launch-app';

export async function openDisclaimer(): Promise<void> {
  await pressButton('Continue in English');
  await pressButton('Continue');
}

export async function acceptDisclaimer(): Promise<void> {
  await pressControl('checkbox', /I understand/);
  await pressButton('Start');
}

export async function deleteAllData(): Promise<void> {
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
}
