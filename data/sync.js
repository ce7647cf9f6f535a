import {create} from 'zustand';
import coalesce from '../logic/coalesce';
import {sendLook} from './account/profile';
import {confirmIdentity, openSession, useSession} from './account/session';
import {refreshStats} from './account/stats';
import {Failure} from './api/client';
import {reportCrash} from './device/crashReports';
import {collectNotices} from './notifications/notices';
import {scheduleReminders} from './notifications/reminders';
import {refreshRooms} from './rooms/refresh';
import {deliverQueue} from './timer/delivery';

/** `failure` is why the last sync fell short, or null. */
export const useSync = create(() => ({busy: false, failure: null}));

async function refreshEverything() {
  await refreshRooms();
  confirmIdentity();
  await collectNotices();
  await Promise.all([refreshStats(), sendLook()]);
}

/** Sends what is waiting and fetches what has changed. Never throws. */
export const sync = coalesce(async () => {
  if (useSession.getState().status !== 'ready') return;
  useSync.setState({busy: true});
  // The queue goes first, since deadlines go by arrival. If it is stuck, the
  // rooms are still worth fetching.
  const failures = [];
  for (const step of [deliverQueue, refreshEverything]) {
    await step().catch((failure) => failures.push(failure));
  }
  failures
    .filter((failure) => !(failure instanceof Failure))
    .forEach(reportCrash);
  useSync.setState({busy: false, failure: failures[0] ?? null});
});

/** The background fetch. The system may start it with no screen at all. */
export async function syncInBackground() {
  await openSession();
  await sync();
  if (useSession.getState().status === 'ready') await scheduleReminders();
}
