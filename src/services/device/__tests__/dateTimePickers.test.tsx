import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogDateTimePicker } from '../DialogDateTimePicker';
import { InlineDateTimePicker } from '../InlineDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2026, 2, 1, 7, 30);
const props = {
  mode: 'date',
  value: new Date(2026, 2, 4, 7, 30),
  onChange: jest.fn(),
  onClose: jest.fn(),
};

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

describe('DialogDateTimePicker', () => {
  it('reports the confirmed date and closes', () => {
    render(<DialogDateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a change when dismissed', () => {
    render(<DialogDateTimePicker {...props} />);

    getDialogOptions().onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen when its callbacks change', () => {
    render(<DialogDateTimePicker {...props} />);

    screen.rerender(<DialogDateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    render(<DialogDateTimePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('InlineDateTimePicker', () => {
  it('reports a change and stays open', () => {
    render(<InlineDateTimePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, SELECTED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
