import type { Operator } from '@/domain/legal/legalDocuments';

import type { Auth } from './auth/Auth';
import type { Billing } from './billing/Billing';
import type { Blocker } from './blocker/Blocker';
import type { Calendar } from './calendar/Calendar';
import type { Clock } from './clock/Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { ErrorLog } from './errorLog/ErrorLog';
import type { Files } from './files/Files';
import type { FunctionsClient } from './functions/FunctionsClient';
import type { IncomingShares } from './incomingShares/IncomingShares';
import type { KeyValueStorage } from './keyValueStorage/KeyValueStorage';
import type { Notifier } from './notifier/Notifier';
import type { Sharing } from './sharing/Sharing';
import type { Widgets } from './widgets/Widgets';

/** The app's access to device data and the network. Each entry point builds one and passes it to App. */
export interface AppServices extends ErrorLog {
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  /** Random. Two phones that were restored from one backup have different ones. */
  installationId: string;
  connectivity: Connectivity;
  auth: Auth;
  functions: FunctionsClient;
  notifier: Notifier;
  billing: Billing;
  calendar: Calendar;
  blocker: Blocker;
  widgets: Widgets;
  sharing: Sharing;
  incomingShares: IncomingShares;
  files: Files;
  operator: Operator;
  openSystemSettings: () => Promise<void>;
}
