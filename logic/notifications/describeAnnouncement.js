import {describeFailure} from '../localization/phrases';
import {formatMission} from '../localization/references';

const KINDS = {
  removed: (t, {roomName, reason}) => ({
    icon: 'person-off',
    look: 'warning',
    title: t('failures.REMOVED.title'),
    lines: [
      t(`announcements.removed.${reason}`, {roomName}),
      t('announcements.removed.kept'),
    ],
  }),
  late: (t, {mission}) => ({
    icon: 'history',
    title: t('announcements.late.title', {range: formatMission(t, mission)}),
    lines: [t('announcements.late.kept'), t('announcements.late.missStands')],
  }),
  refused: (t, {mission, code}) => ({
    icon: 'sync-problem',
    look: 'warning',
    title: t('announcements.refused', {range: formatMission(t, mission)}),
    lines: Object.values(describeFailure(t, {code})),
  }),
};

export default function describeAnnouncement(t, announcement) {
  return KINDS[announcement.kind](t, announcement);
}
