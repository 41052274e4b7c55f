/**
 * Records merge field by field, so an object or a list is stored as one field for each value:
 * `workingHours.start`, `steps.<id>.title`, `steps.<id>.order`. The app reads and writes the nested form.
 */
import { getRecordRules } from './recordRules';

export type Fields = Record<string, unknown>;

interface ListItem extends Fields {
  id: string;
}

/** Removing an item overwrites only its title, so a later rename on another device restores it whole. */
const REMOVED_ITEM_TITLE = '';

/** The fields under `root` that are not null, keyed by the rest of their name. */
function listNestedEntries(storedFields: Fields, root: string): [path: string, value: unknown][] {
  const prefix = `${root}.`;
  return Object.keys(storedFields)
    .filter((field) => field.startsWith(prefix) && storedFields[field] !== null)
    .map((field) => [field.slice(prefix.length), storedFields[field]]);
}

/** The items that are not removed, in order and with their `order`. */
function listItems(storedFields: Fields, root: string): ListItem[] {
  // Format 1 stored the list as one array. It stays as the base that the separate fields override.
  const baseItems: ListItem[] = Array.isArray(storedFields[root]) ? storedFields[root] : [];
  const itemsById = new Map<string, ListItem>(baseItems.map((item, order) => [item?.id, { ...item, order }]));
  for (const [path, value] of listNestedEntries(storedFields, root)) {
    const [id = '', property = ''] = path.split('.');
    itemsById.set(id, { ...itemsById.get(id), [property]: value, id });
  }
  return [...itemsById.values()]
    .filter(({ title }) => title !== undefined && title !== REMOVED_ITEM_TITLE)
    .sort(
      (first, second) =>
        Number(first.order ?? 0) - Number(second.order ?? 0) || (first.id < second.id ? -1 : 1),
    );
}

/** The stored fields that turn the stored list into `items`. Unchanged values are left out. */
function flattenList(storedFields: Fields, root: string, items: readonly ListItem[]): Fields {
  const storedItemsById = new Map(listItems(storedFields, root).map((item) => [item.id, item]));
  const changedFields: Fields = {};
  let order = -1;
  for (const { id, ...properties } of items) {
    const storedItem = storedItemsById.get(id);
    storedItemsById.delete(id);
    // An item keeps its order where it can, so that an addition or a removal overwrites no other device's move.
    order = Math.max(order + 1, Number(storedItem?.order ?? 0));
    for (const [property, value] of Object.entries({ ...properties, order })) {
      if (value !== storedItem?.[property]) changedFields[`${root}.${id}.${property}`] = value;
    }
  }
  for (const id of storedItemsById.keys()) changedFields[`${root}.${id}.title`] = REMOVED_ITEM_TITLE;
  return changedFields;
}

export function flattenObject(root: string, object: object): Fields {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [`${root}.${key}`, value]));
}

/** Converts the `fields` of a write to their stored form. A list is compared with the one in `storedFields`. */
export function flattenFields(type: string, fields: Fields, storedFields: Fields = {}): Fields {
  const { objectFields = [], listFields = [] } = getRecordRules(type);
  const flatFields: Fields = {};
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    if (objectFields.includes(field)) Object.assign(flatFields, flattenObject(field, value as object));
    else if (listFields.includes(field))
      Object.assign(flatFields, flattenList(storedFields, field, value as ListItem[]));
    else flatFields[field] = value;
  }
  return flatFields;
}

/** Converts stored fields to the form that the app reads. An object or a list that holds no value is left out. */
export function nestFields(type: string, storedFields: Fields): Fields {
  const { objectFields = [], listFields = [] } = getRecordRules(type);
  const fields = { ...storedFields };
  for (const field in fields) if (field.includes('.')) delete fields[field];
  for (const root of objectFields) {
    const entries = listNestedEntries(storedFields, root);
    if (entries.length > 0) fields[root] = Object.fromEntries(entries);
  }
  for (const root of listFields) {
    const isStored = root in storedFields || listNestedEntries(storedFields, root).length > 0;
    if (isStored) fields[root] = listItems(storedFields, root).map(({ order: _order, ...item }) => item);
  }
  return fields;
}

/** The names of the stored fields that hold user-entered text. */
export function listTextFields(type: string, storedFields: Fields): string[] {
  const { textFields = [] } = getRecordRules(type);
  return Object.keys(storedFields).filter((field) =>
    textFields.some((root) => field === root || (field.startsWith(`${root}.`) && field.endsWith('.title'))),
  );
}
