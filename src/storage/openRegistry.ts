import { z } from 'zod';

import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import type { AppServices } from '@/services/AppServices';
import type { AuthUser } from '@/services/auth/Auth';
import { parseJson } from '@/utils/parseJson';

const REGISTRY_KEY = 'tidebox-registry';
/** Captures the namespace, `tidebox/<owner>/<id>`, and its owner. */
const NAMESPACE_KEY_PATTERN = /^(tidebox\/([^/]+)\/[^/]+)\//;

const userSchema = z.object({ uid: z.string(), email: z.string() });
const versionSchema = z.object({ formatVersion: z.int() });
const keptCopyDetailsSchema = z.object({ email: z.string(), changeCount: z.int() });
const registryStateSchema = z.object({
  /** Null when signed out. A null `user` is the guest. */
  session: z
    .object({
      user: userSchema.nullable(),
      /** Set from the request of Delete account until its outcome is known. */
      deletionReceipt: z.string().optional(),
    })
    .nullable(),
  /** The account into which the guest's records are being moved. */
  guestTarget: userSchema.nullable(),
  /** The namespace that an unfinished move of the guest's records has begun to fill. */
  partialCopy: z.object({ uid: z.string(), name: z.string() }).nullable().default(null),
  namespacesByOwner: z.record(z.string(), z.string()),
  keptCopyDetailsByOwner: z.record(z.string(), keptCopyDetailsSchema).default({}),
});

type RegistryState = z.infer<typeof registryStateSchema>;
type KeptCopyDetails = z.infer<typeof keptCopyDetailsSchema>;

interface RegistryChanges extends Partial<Pick<RegistryState, 'session' | 'guestTarget' | 'partialCopy'>> {
  /** A null name discards the owner's namespace. `details` describe one that a sign-out keeps. */
  namespaces?: [owner: AuthUser | null, name: string | null, details?: KeptCopyDetails][];
}

/** The namespace of an account that is not signed in. */
export interface KeptCopy {
  ownerKey: string;
  /** Null if format 1 kept the copy, or the registry was rebuilt. */
  details: KeptCopyDetails | null;
}

/** The one stored value that names the current user and each owner's namespace. A null owner is the guest. */
export interface Registry {
  getState(): RegistryState;
  getNamespaceName(owner: AuthUser | null): string | undefined;
  createNamespaceName(owner: AuthUser | null): string;
  /** Applies all of `changes` in one write. */
  update(changes: RegistryChanges): Promise<void>;
  listKeptCopies(): KeptCopy[];
  discardKeptCopy(ownerKey: string): Promise<void>;
  /** Erases every namespace that the registry does not name. */
  eraseDiscardedNamespaces(): Promise<void>;
}

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Storage has formatVersion ${formatVersion}, but this version reads up to ${FORMAT_VERSION}`);
  }
}

function getOwnerKey(owner: AuthUser | null): string {
  return owner ? `user-${encodeURIComponent(owner.uid)}` : 'guest';
}

/** Rebuilds the namespace names from `keys`, so that signing in again opens the user's data. */
function recoverState(keys: readonly string[]): RegistryState {
  const namespacesByOwner: Record<string, string> = {};
  for (const key of keys) {
    const [, name, ownerKey] = NAMESPACE_KEY_PATTERN.exec(key) ?? [];
    if (name && ownerKey) namespacesByOwner[ownerKey] = name;
  }
  return {
    session: null,
    guestTarget: null,
    partialCopy: null,
    namespacesByOwner,
    keptCopyDetailsByOwner: {},
  };
}

/** Without `name` or `details`, the owner's entry for it is removed. */
function setNamespace(
  state: RegistryState,
  ownerKey: string,
  name: string | null,
  details?: KeptCopyDetails,
): RegistryState {
  const namespacesByOwner = { ...state.namespacesByOwner };
  const keptCopyDetailsByOwner = { ...state.keptCopyDetailsByOwner };
  if (name === null) delete namespacesByOwner[ownerKey];
  else namespacesByOwner[ownerKey] = name;
  if (details) keptCopyDetailsByOwner[ownerKey] = details;
  else delete keptCopyDetailsByOwner[ownerKey];
  return { ...state, namespacesByOwner, keptCopyDetailsByOwner };
}

export async function openRegistry({
  storage,
  createId,
  reportError,
}: Pick<AppServices, 'storage' | 'createId' | 'reportError'>): Promise<Registry> {
  const text = await storage.getItem(REGISTRY_KEY);
  const formatVersion = parseJson(text, versionSchema)?.formatVersion ?? FORMAT_VERSION;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  let state = parseJson(text, registryStateSchema) ?? recoverState(await storage.getAllKeys());

  async function saveState(nextState: RegistryState): Promise<void> {
    await storage.setItem(REGISTRY_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, ...nextState }));
    state = nextState;
  }

  const registry: Registry = {
    getState: () => state,
    getNamespaceName: (owner) => state.namespacesByOwner[getOwnerKey(owner)],
    createNamespaceName: (owner) => `tidebox/${getOwnerKey(owner)}/${createId()}`,

    update({ namespaces = [], ...changes }) {
      let nextState = { ...state, ...changes };
      for (const [owner, name, details] of namespaces)
        nextState = setNamespace(nextState, getOwnerKey(owner), name, details);
      return saveState(nextState);
    },

    listKeptCopies() {
      const excludedKeys = [getOwnerKey(null), getOwnerKey(state.session?.user ?? null)];
      return Object.keys(state.namespacesByOwner)
        .filter((ownerKey) => !excludedKeys.includes(ownerKey))
        .map((ownerKey) => ({ ownerKey, details: state.keptCopyDetailsByOwner[ownerKey] ?? null }));
    },

    discardKeptCopy: (ownerKey) => saveState(setNamespace(state, ownerKey, null)),

    async eraseDiscardedNamespaces() {
      const names = [...Object.values(state.namespacesByOwner), state.partialCopy?.name];
      const discardedKeys = (await storage.getAllKeys()).filter((key) => {
        const name = NAMESPACE_KEY_PATTERN.exec(key)?.[1];
        return name !== undefined && !names.includes(name);
      });
      if (discardedKeys.length > 0) await storage.multiRemove(discardedKeys);
    },
  };
  // From here on an older app must refuse the store. A full disk does not stop the launch: the next one retries.
  if (formatVersion < FORMAT_VERSION)
    await registry.update({}).catch((error) => reportError(error, 'storage'));
  return registry;
}
