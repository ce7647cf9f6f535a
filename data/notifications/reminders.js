import coalesce from '../../logic/coalesce';
import planReminder from '../../logic/notifications/planReminder';
import PushService from '../../logic/notifications/PushService';
import {currentTranslator, useProfile} from '../account/profile';
import {reportCrash} from '../device/crashReports';
import {useRooms} from '../rooms/store';
import {useClock} from '../serverClock';
import {isCompleteQueued, useQueue} from '../timer/queue';
import {readingOf} from '../timer/readings';
import {selectCanNotify, usePermission} from './permission';

function planReminders() {
  if (!selectCanNotify(usePermission.getState())) return [];
  const t = currentTranslator();
  return Object.values(useRooms.getState().byId)
    .map((room) => {
      const missionId = room.currentMission?.id;
      return planReminder(t, room, {
        accepted: readingOf(missionId).progress.state === 'finished',
        queued: isCompleteQueued(useQueue.getState(), missionId),
        clockOffset: useClock.getState().offset,
        now: Date.now(),
      });
    })
    .filter(Boolean);
}

let scheduledPlan = null;

/** Makes the system's scheduled reminders match the rooms as last known. */
export const scheduleReminders = coalesce(async () => {
  const reminders = planReminders();
  const plan = JSON.stringify(reminders);
  if (plan === scheduledPlan) return;
  const ahead = reminders.filter(({at}) => at > Date.now());
  for (const id of await PushService.scheduledIds()) {
    if (!ahead.some((reminder) => reminder.id === id)) {
      await PushService.cancel(id);
    }
  }
  for (const reminder of ahead) await PushService.schedule(reminder);
  scheduledPlan = plan;
});

/** Keeps them matching. Returns a function that stops. */
export function keepRemindersScheduled() {
  const reschedule = () => scheduleReminders().catch(reportCrash);
  scheduledPlan = null;
  reschedule();
  const stops = [useRooms, useQueue, usePermission, useProfile].map((store) =>
    store.subscribe(reschedule),
  );
  return () => stops.forEach((stop) => stop());
}
