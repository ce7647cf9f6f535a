import {DAY, HOUR, MINUTE} from '../../contract/limits';
import {translatorFor} from '../../logic/localization/translator';
import planReminder from '../../logic/notifications/planReminder';

const MIDNIGHT = new Date(2027, 2, 13).getTime();

function plan(deadline, {lockedMissionCount = 1, ...state}) {
  const currentMission = {
    chapters: [{book: 1, chapter: 1}],
    deadlineAt: new Date(deadline).toISOString(),
  };
  const room = {id: 'room', currentMission, lockedMissionCount};
  return planReminder(translatorFor('en'), room, {clockOffset: 0, ...state});
}

test('whenever the deadline is, no reminder comes between 22:00 and 07:00', () => {
  for (
    let deadline = MIDNIGHT;
    deadline < MIDNIGHT + 2 * DAY;
    deadline += 10 * MINUTE
  ) {
    const before = plan(deadline, {accepted: false}).at;
    const after = plan(deadline, {accepted: true}).at;
    for (const at of [before, after]) {
      expect(new Date(at).getHours()).toBeGreaterThanOrEqual(7);
      expect(new Date(at).getHours()).toBeLessThan(22);
    }
    expect(deadline - before).toBeGreaterThanOrEqual(5 * HOUR);
    expect(deadline - before).toBeLessThanOrEqual(16 * HOUR);
    expect(after).toBeGreaterThan(deadline);
  }
});

test('it is set by the phone’s clock when that is wrong', () => {
  const evening = MIDNIGHT + 20 * HOUR;
  expect(plan(evening, {clockOffset: HOUR}).at).toBe(evening - 6 * HOUR);
});

test('no new mission is promised after the last', () => {
  expect(plan(MIDNIGHT, {accepted: true, lockedMissionCount: 0})).toBeNull();
});

test('a Complete queued after the reminder gets a last call', () => {
  const evening = MIDNIGHT + 20 * HOUR;
  const now = evening - 2 * HOUR;
  expect(plan(evening, {queued: true, now})).toMatchObject({
    at: evening - 30 * MINUTE,
    body: expect.stringMatching(/^Not sent yet/),
  });
});
