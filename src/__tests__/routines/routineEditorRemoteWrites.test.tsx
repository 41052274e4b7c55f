import { deleteRoutine, updateRoutine } from '@/repositories/routines';
import { enterText, pressControl } from '@test/support/interactions';
import { writeOnOtherPhone } from '@test/support/otherPhone';
import { disposePhones } from '@test/support/phones';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { createRoutineFields } from './createRoutineFields';
import { listTitles, mockScrollableNode, saveRoutine } from './routineEditorActions';

beforeEach(mockScrollableNode);

describe('when another device writes while the editor is open', () => {
  afterEach(disposePhones);

  async function editNameDuringRemoteWrite(write) {
    const seed = (context) => seedRecord(context, 'routine', createRoutineFields());
    const services = await renderApp({ account: 'free', link: 'routines', seed });
    await pressControl('Edit Morning');
    await enterText('Name', 'Dawn');
    await writeOnOtherPhone(services, write);
    return services;
  }

  test('its edit of another field survives the save', async () => {
    const services = await editNameDuringRemoteWrite((phone) =>
      updateRoutine(phone, 'morning', { days: [1] }),
    );
    expect(await saveRoutine(services)).toMatchObject({ name: 'Dawn', days: [1] });
  });

  test('the step that it added survives an edit of another step', async () => {
    const steps = [...createRoutineFields().steps, { id: 'tea', title: 'Tea', minutes: 3 }];
    const services = await editNameDuringRemoteWrite((phone) => updateRoutine(phone, 'morning', { steps }));
    await enterText('Step 1', 'Juice');
    expect(listTitles(await saveRoutine(services))).toEqual(['Juice', 'Stretch', 'Dress', 'Tea']);
  });

  test('the name that the save replaces is kept as an other version', async () => {
    const services = await editNameDuringRemoteWrite((phone) =>
      updateRoutine(phone, 'morning', { name: 'Sunrise' }),
    );
    await pressControl('Save routine');
    expect((await readStoredRecords(services)).listOtherVersions('routine', 'morning')).toMatchObject([
      { text: 'Sunrise' },
    ]);
  });

  test('after its delete the edits are saved as a new routine', async () => {
    const services = await editNameDuringRemoteWrite((phone) => deleteRoutine(phone, 'morning'));
    expect(await saveRoutine(services)).toMatchObject({
      name: 'Dawn',
      id: expect.not.stringMatching('morning'),
    });
  });
});
