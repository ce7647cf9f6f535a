import {formatMission} from '../localization/references';

const BODIES = {
  reading_started: (t, {nickname}) => t('notices.readingStarted', {nickname}),
  encouragement: (t, {nickname}) => t('notices.encouragement', {nickname}),
  mission_opened: (t, {mission, reason}) =>
    `${t(`opening.${reason}`, {index: mission.index})} ${formatMission(t, mission)}`,
  member_removed: (t) => t('failures.REMOVED.title'),
};

export default function describeNotice(t, notice) {
  return {
    id: notice.noticeId,
    roomId: notice.roomId,
    title: notice.roomName,
    body: BODIES[notice.type](t, notice),
  };
}
