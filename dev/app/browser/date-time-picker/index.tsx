import type { ReactNode } from 'react';
import type {
  DateTimePickerService,
  InlinePickerProps,
} from '../../../../apps/mobile/src/services/date-time-picker';
import { MonthCalendar } from './month-calendar';
import { TimeColumns } from './time-columns';

function BrowserPicker(props: InlinePickerProps): ReactNode {
  return props.mode === 'date' ? <MonthCalendar {...props} /> : <TimeColumns {...props} />;
}

export const browserDateTimePicker: DateTimePickerService = {
  kind: 'inline',
  Picker: BrowserPicker,
};
