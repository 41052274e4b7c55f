import { ScrollView } from 'react-native';

import { pressControl } from '@test/support/interactions';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { createRoutineFields } from './createRoutineFields';

/** The preset's ScrollView has no native node, which the step grid's auto-scroll needs. */
export function mockScrollableNode() {
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
}

export async function openEditor(fields, services) {
  const seed = (context) => seedRecord(context, 'routine', createRoutineFields(fields));
  const appServices = await renderApp({ services, link: 'routines', seed });
  await pressControl('Edit Morning');
  return appServices;
}

export async function listStoredRoutines(services) {
  return (await readStoredRecords(services)).listAll('routine');
}

export async function saveRoutine(services) {
  await pressControl('Save routine');
  return (await listStoredRoutines(services))[0];
}

export const listTitles = ({ steps }) => steps.map(({ title }) => title);
