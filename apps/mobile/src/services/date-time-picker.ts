import type { ColorScheme } from '@miqdar/design-tokens';
import type { ComponentType } from 'react';

export type PickerMode = 'date' | 'time';

export type PickerOptions = {
  /** `date` keeps the time of day of `valueMs`, and `time` keeps its date. */
  mode: PickerMode;
  valueMs: number;
  /** An instant on the last day that `date` mode offers. */
  maximumMs?: number;
  languageCode: string;
  colorScheme: ColorScheme;
};

export type InlinePickerProps = PickerOptions & { onChange: (valueMs: number) => void };

export type PickerDialogOptions = PickerOptions & { confirmLabel: string; cancelLabel: string };

/** iOS supplies a view for the app to present; Android presents its own dialog. */
export type DateTimePickerService =
  | { kind: 'inline'; Picker: ComponentType<InlinePickerProps> }
  /** `openDialog` resolves to null when the user cancels. */
  | { kind: 'dialog'; openDialog: (options: PickerDialogOptions) => Promise<number | null> };
