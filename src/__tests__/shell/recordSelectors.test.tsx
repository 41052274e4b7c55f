import { act, renderHook } from '@testing-library/react-native';

import { WorkspaceContext } from '@/context/AccountContext';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

afterEach(disposePhones);

const listTitles = (records) => records.listByDate('task', TEST_TODAY).map(({ title }) => title);

async function renderSelector(select) {
  const phone = await createGuestPhone();
  const workspace = { records: phone.records };
  const wrapper = ({ children }) => <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
  return { phone, ...renderHook(usePartialRecords, { wrapper, initialProps: select }) };
}

test('a write evaluates a selector once', async () => {
  const select = jest.fn(listTitles);
  const { phone, result } = await renderSelector(select);
  select.mockClear();
  await act(async () => seedTask(phone, { title: 'Essay' }));

  expect(result.current).toEqual(['Essay']);
  expect(select).toHaveBeenCalledTimes(1);
});

test('a write that leaves the result equal keeps its reference', async () => {
  const { phone, result } = await renderSelector(listTitles);
  const firstResult = result.current;
  await act(async () => seedTask(phone, { title: 'Essay', date: null }));

  expect(result.current).toBe(firstResult);
});

test('a new selector is evaluated without a write', async () => {
  const { result, rerender } = await renderSelector(() => 'first');
  rerender(() => 'second');

  expect(result.current).toBe('second');
});
