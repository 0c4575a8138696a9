import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { createFakePlatform } from '../../test/app/support/fakePlatform';
import { SessionContext } from '../contexts/SessionContext';
import { createSessionStorage } from '../services/session/sessionStorage';
import { useFieldProps } from './useFieldProps';
import { useFormDraft } from './useFormDraft';

const MAX_AGE_MS = 60_000;

let platform;

function useTransferForm(scope) {
  const form = useForm({ defaultValues: { amount: '', pin: '' } });
  return {
    ...useFormDraft(form, {
      name: 'transfer',
      scope,
      fields: ['amount'],
      maxAgeMs: MAX_AGE_MS,
    }),
    amount: useFieldProps(form.control, 'amount'),
    pin: useFieldProps(form.control, 'pin'),
  };
}

function renderForm(scope = 'shop-1') {
  const session = createSessionStorage(platform, 'session-id');
  return renderHook(() => useTransferForm(scope), {
    wrapper: ({ children }) => (
      <SessionContext value={session}>{children}</SessionContext>
    ),
  }).result;
}

async function readRestoredAmount(form = renderForm()) {
  await act(async () => {});
  return form.current.amount.value;
}

async function saveDraft() {
  const form = renderForm();
  await act(async () => {
    form.current.pin.onChangeText('4821');
    form.current.amount.onChangeText('30000');
  });
  return form;
}

beforeEach(() => {
  jest.useFakeTimers();
  platform = createFakePlatform();
});

test('restores the typed input', async () => {
  await saveDraft();
  expect(await readRestoredAmount()).toBe('30000');
});

test('stores only the listed fields', async () => {
  await saveDraft();
  expect([...platform.storage.items].join()).not.toContain('4821');
});

test('ignores a draft of another scope', async () => {
  await saveDraft();
  expect(await readRestoredAmount(renderForm('shop-2'))).toBe('');
});

test('ignores a draft older than maxAgeMs', async () => {
  await saveDraft();
  jest.setSystemTime(Date.now() + MAX_AGE_MS + 1);
  expect(await readRestoredAmount()).toBe('');
});

test('keeps input typed before the draft loads', async () => {
  await saveDraft();
  const form = renderForm();
  await act(async () => form.current.amount.onChangeText('5'));
  expect(await readRestoredAmount(form)).toBe('5');
});

test('clearDraft removes the draft', async () => {
  const form = await saveDraft();
  await form.current.clearDraft();
  expect(await readRestoredAmount()).toBe('');
});
