import coalesce from '../../logic/coalesce';
import api from '../api/calls';
import {announce} from '../messages';
import {removeFromQueue, useQueue} from './queue';
import {rememberProgress} from './readings';

async function deliver({mission, action, at, clientId, timeZone}) {
  try {
    const {progress, late} = await api.sendTimerEvent(mission.id, action, {
      clientId,
      at: new Date(at).toISOString(),
      timeZone,
    });
    rememberProgress(mission.id, progress);
    if (late && action === 'complete') {
      announce({id: `late.${mission.id}`, kind: 'late', mission});
    }
  } catch (failure) {
    if (!failure.isFinal) throw failure;
    const {code} = failure;
    announce({id: `refused.${mission.id}`, kind: 'refused', mission, code});
  }
}

/** Sends queued events in order. Throws, keeping the event, if one must wait. */
export const deliverQueue = coalesce(async () => {
  let event;
  while ((event = useQueue.getState().events[0])) {
    await deliver(event);
    await removeFromQueue(event);
  }
});
