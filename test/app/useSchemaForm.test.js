import { createAmountField } from '@qistwar/core/schemas/fields.js';
import { act, renderHookAsync } from '@testing-library/react-native';
import * as v from 'valibot';
import { useSchemaForm } from '../../src/components/form/useSchemaForm.js';

const schema = v.object({ amount: createAmountField('the amount') });

function renderFormHook() {
  return renderHookAsync(
    ({ onSubmit }) => useSchemaForm({ schema, defaultValues: { amount: '500' }, onSubmit }),
    { initialProps: { onSubmit: jest.fn() } },
  );
}

test('the form keeps its identity when its caller renders again', async () => {
  const { result, rerenderAsync } = await renderFormHook();
  const firstForm = result.current;
  await rerenderAsync({ onSubmit: jest.fn() });
  expect(result.current).toBe(firstForm);
});

test('formState holds an error that was set after the form was created', async () => {
  const { result } = await renderFormHook();
  expect(result.current.formState.errors).toEqual({});
  await act(async () => result.current.setError('amount', { message: 'Too much' }));
  expect(result.current.formState.errors.amount.message).toBe('Too much');
});

test('submit calls the onSubmit of the latest render', async () => {
  const { result, rerenderAsync } = await renderFormHook();
  const onSubmit = jest.fn();
  await rerenderAsync({ onSubmit });
  await act(result.current.submit);
  expect(onSubmit).toHaveBeenCalledWith({ amount: 500 });
});
