/** Resolves with `items`, unless `fault.<name>` in localStorage is `stall`, `throw` or `empty`. */
export async function readWithFault<Item>(
  name: 'installedApps' | 'calendar',
  items: Item[],
): Promise<Item[]> {
  const fault = localStorage.getItem(`fault.${name}`);
  if (fault === 'throw') throw new Error(`Injected read failure of ${name}`);
  if (fault === 'stall') return new Promise(() => {});
  return fault === 'empty' ? [] : items;
}
