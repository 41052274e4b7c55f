import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import {
  staleEpochDetailsSchema,
  type DeleteDataRequest,
  type DeleteDataResponse,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@/contracts/syncProtocol';
import { StaleEpochError } from '@/contracts/syncServer';
import { FunctionError, type FunctionName, type FunctionsClient } from '@/services/functions/FunctionsClient';

const SYNC_TIMEOUT_MS = 30_000;

/** The sync functions of one account. A stale `dataEpoch` rejects with StaleEpochError. */
export interface SyncApi {
  pushChanges(request: PushRequest): Promise<PushResponse>;
  pullChanges(request: PullRequest): Promise<PullResponse>;
  deleteAccountData(request: DeleteDataRequest): Promise<DeleteDataResponse>;
}

export function createSyncApi(functions: FunctionsClient, uid: string, timeoutMs = SYNC_TIMEOUT_MS): SyncApi {
  async function callFunction<Response>(name: FunctionName, request: object): Promise<Response> {
    try {
      return await functions.callFunction<Response>(
        name,
        { ...request, formatVersion: FORMAT_VERSION },
        { uid, timeoutMs },
      );
    } catch (error) {
      const isPreconditionError = error instanceof FunctionError && error.code === 'failed-precondition';
      const details = isPreconditionError ? staleEpochDetailsSchema.safeParse(error.details).data : undefined;
      throw details ? new StaleEpochError(details) : error;
    }
  }

  return {
    pushChanges: (request) => callFunction('pushChanges', request),
    pullChanges: (request) => callFunction('pullChanges', request),
    deleteAccountData: (request) => callFunction('deleteAccountData', request),
  };
}
