import { createPhone, TEST_CREDENTIALS } from './phones';
import { settleApp, suspendApp } from './time';

/** Runs `write` on another phone of the account, then lets the rendered app sync. Needs `afterEach(disposePhones)`. */
export async function writeOnOtherPhone(services, write) {
  const phone = createPhone({ clock: services.clock, backend: services.backend });
  async function writeAndSync() {
    await phone.launch();
    await phone.manager.signIn(TEST_CREDENTIALS);
    await phone.syncNow();
    write(phone);
    await phone.syncNow();
  }
  services.clock.setNow(services.clock.getNow() + 1000);
  await Promise.all([writeAndSync(), settleApp(5000)]);
  await suspendApp(services, 1000);
  await settleApp(2000);
}
