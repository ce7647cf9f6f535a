import {LIMITS} from '../../contract/limits';

/** "Dawn · You · Host". */
export const memberTitle = (t, {userId, name}, {myId, hostId}) =>
  [
    name,
    userId === myId && t('members.you'),
    userId === hostId && t('members.host'),
  ]
    .filter(Boolean)
    .join(' · ');

/** "1 of 3 misses". */
export const formatMisses = (t, missCount) =>
  t('members.misses', {misses: missCount, max: LIMITS.misses});
