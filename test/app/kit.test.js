import { createFieldError } from '@qistwar/core/errors.js';
import {
  createAmountField,
  createDayField,
  makeOptional,
  paymentMethodField,
  photoField,
} from '@qistwar/core/schemas/fields.js';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Dimensions, Modal } from 'react-native';
import * as v from 'valibot';
import { Button } from '../../src/components/Button.js';
import { confirmAction } from '../../src/components/confirmAction.js';
import { DoubleTapGuard } from '../../src/components/DoubleTapGuard.js';
import { FigureCard } from '../../src/components/FigureCard.js';
import { FigureGrid } from '../../src/components/FigureGrid.js';
import { AmountField } from '../../src/components/form/AmountField.js';
import { DateField } from '../../src/components/form/DateField.js';
import { FormError } from '../../src/components/form/FormError.js';
import { PaymentMethodField } from '../../src/components/form/PaymentMethodField.js';
import { PhotoField } from '../../src/components/form/PhotoField.js';
import { useSchemaForm } from '../../src/components/form/useSchemaForm.js';
import { KitRoot } from '../../src/components/KitRoot.js';
import { QueryView } from '../../src/components/QueryView.js';
import { showToast } from '../../src/components/showToast.js';
import { fillFields, pressButton, pressControl } from './support/actions.js';
import { createPickerResult } from './support/createPickerResult.js';

const schema = v.object({
  amount: createAmountField('the amount'),
  date: createDayField('the date'),
  method: paymentMethodField,
  photoUrl: makeOptional(photoField),
});
const DEFAULT_VALUES = { amount: '500', date: '2027-01-15', method: 'cash', photoUrl: null };

function SampleForm({ onSubmit }) {
  const form = useSchemaForm({ schema, defaultValues: DEFAULT_VALUES, onSubmit });
  return (
    <>
      <AmountField form={form} name="amount" label="Amount" />
      <DateField form={form} name="date" label="Date" maxDay="2027-01-20" />
      <PaymentMethodField form={form} />
      <PhotoField form={form} name="photoUrl" label="Photo" formPath="/sample" />
      <FormError form={form} />
      <Button title="Save" onPress={form.submit} />
    </>
  );
}

async function renderForm(onSubmit = jest.fn()) {
  await renderAsync(<SampleForm onSubmit={onSubmit} />, { wrapper: KitRoot });
  return onSubmit;
}

beforeEach(() => jest.clearAllMocks());

describe('forms', () => {
  test('submit receives parsed values', async () => {
    const onSubmit = await renderForm();
    await fillFields({ Amount: 'Rs. 15,000/-' });
    await pressControl('radio', 'Mobile wallet');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith({
      amount: 15_000,
      date: '2027-01-15',
      method: 'mobile_wallet',
      photoUrl: null,
    });
  });

  test('an amount with paisas is refused and stays as typed', async () => {
    const onSubmit = await renderForm();
    await fillFields({ Amount: '150.50' });
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/whole rupees/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150.50');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('two taps before a render save once', async () => {
    const onSubmit = await renderForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('a refusal shows at its field', async () => {
    await renderForm(
      jest.fn().mockRejectedValue(createFieldError('refused', 'amount', 'Too much.')),
    );
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Too much.');
    expect(screen.getByLabelText('Amount')).toHaveProp('aria-invalid', true);
  });

  test('a refusal of a field that is not on screen shows on the form', async () => {
    await renderForm(jest.fn().mockRejectedValue(createFieldError('refused', 'planId', 'Closed.')));
    await pressButton('Save');
    expect(screen.getByText('Closed.')).toBeOnTheScreen();
  });

  test('a day is chosen in the Android picker, within its limit', async () => {
    await renderForm();
    await pressButton('Date');
    const [{ maximumDate, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, new Date(2027, 0, 3, 0, 30)));
    expect(maximumDate.getDate()).toBe(20);
    expect(screen.getByText('03/01/2027')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  beforeEach(() => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult());
  });

  test('a refused storage permission on Android 9 shows the same hint as the camera', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await renderForm();
    await pressButton('Camera: Photo');
    expect(await screen.findByText('Permission needed')).toBeOnTheScreen();
  });

  test('a photo leaves no file in the cache', async () => {
    await renderForm();
    await pressButton('Camera: Photo');
    await screen.findByRole('button', { name: 'View Photo' });
    expect(new File(Paths.cache, 'camera.jpg').exists).toBe(false);
    expect(new File(Paths.cache, 'resized.jpg').exists).toBe(false);
  });

  test('a refused camera permission shows a hint and leaves the photo optional', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    const onSubmit = await renderForm();
    await pressButton('Camera: Photo');
    await pressButton('Save');
    expect(screen.getByText('Permission needed')).toBeOnTheScreen();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ photoUrl: null }));
  });

  test('a camera photo is shrunk along its longer edge', async () => {
    const onSubmit = await renderForm();
    await pressButton('Camera: Photo');
    await pressButton('Save');
    expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ height: 1600 });
    expect(onSubmit).toHaveBeenCalledWith(
      expect.objectContaining({ photoUrl: 'data:image/jpeg;base64,AAAA' }),
    );
  });

  test('cancelling the gallery adds no photo and shows no error', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await renderForm();
    await pressButton('Gallery: Photo');
    expect(screen.queryByRole('button', { name: 'View Photo' })).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an unreadable photo is reported at its field', async () => {
    ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('decode failed'));
    await renderForm();
    await pressButton('Gallery: Photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
  });
});

describe('native layout', () => {
  test.each([
    [1, 'text-xl'],
    [1.3, 'text-base'],
  ])('at font scale %d, a six-digit figure uses %s', async (fontScale, expectedClass) => {
    await act(async () =>
      Dimensions.set({ window: { ...Dimensions.get('window'), width: 360, fontScale } }),
    );
    await renderAsync(
      <FigureGrid>
        <FigureCard label="Overdue" value="Rs 125,000" />
      </FigureGrid>,
    );
    expect(screen.getByText('Rs 125,000').props.className).toContain(expectedClass);
  });

  test('a DoubleTapGuard is never flattened, which would blur a field inside it', async () => {
    await renderAsync(<DoubleTapGuard />);
    expect(screen.root).toHaveProp('collapsable', false);
  });
});

describe('feedback', () => {
  async function openConfirmation() {
    const onResolve = jest.fn();
    await renderAsync(<KitRoot />);
    await act(async () => {
      confirmAction({ title: 'Delete?', confirmLabel: 'Delete' }).then(onResolve);
    });
    return { onResolve, modal: screen.UNSAFE_getByType(Modal) };
  }

  test("Android's Back button cancels a confirmation", async () => {
    const { onResolve, modal } = await openConfirmation();
    await fireEventAsync(modal, 'requestClose');
    expect(onResolve).toHaveBeenCalledWith(false);
  });

  test('a toast shows once, above an open dialog', async () => {
    const { modal } = await openConfirmation();
    await act(async () => showToast('Saved'));
    expect(screen.getAllByText('Saved')).toHaveLength(1);
    expect(within(modal).getByText('Saved')).toBeOnTheScreen();
  });

  test("a tap plays the system's touch feedback", async () => {
    await renderForm();
    await pressButton('Save');
    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
  });

  test('a success toast plays the success haptic', () => {
    showToast('Saved');
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('a failed query offers Retry', async () => {
    const query = { error: { isOffline: true }, refresh: jest.fn() };
    await renderAsync(<QueryView query={query} />);
    await pressButton('Retry');
    expect(query.refresh).toHaveBeenCalledTimes(1);
  });
});
