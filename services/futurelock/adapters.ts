import type { Cipher } from './cipher';
import type { DatePicker } from './datePicker';

export interface FutureLockAdapters {
  cipher: Cipher;
  datePicker: DatePicker;
}
