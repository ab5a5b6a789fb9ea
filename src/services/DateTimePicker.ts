/** Props of the platform's picker, which is open while mounted: inline on iOS, a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** Receives `value` with only the part that `mode` selects replaced. */
  onChange: (value: Date) => void;
  /** Called when a dialog is confirmed or dismissed. An inline picker never calls it. */
  onClose: () => void;
}
