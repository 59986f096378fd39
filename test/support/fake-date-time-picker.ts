import type { PickerDialogOptions } from '../../apps/mobile/src/services/date-time-picker';

/** A picker dialog that the user cancels, unless `setNextValue` was called before it opens. */
export class FakeDateTimePicker {
  readonly kind = 'dialog';
  readonly openedDialogs: PickerDialogOptions[] = [];
  private nextValueMs: number | null = null;

  setNextValue(valueMs: number): void {
    this.nextValueMs = valueMs;
  }

  async openDialog(options: PickerDialogOptions): Promise<number | null> {
    const valueMs = this.nextValueMs;
    this.nextValueMs = null;
    this.openedDialogs.push(options);
    return valueMs;
  }
}
