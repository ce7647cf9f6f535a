import {SECOND} from '../contract/limits';

/** Doubles up to half a minute, with jitter so that phones do not return together. */
export default function backoff(failures) {
  return Math.min(30, 2 ** failures) * SECOND * (0.5 + Math.random() / 2);
}
