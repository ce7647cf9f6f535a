import axios from 'axios';
import {create} from 'zustand';
import answers from '../../contract/answers';
import {SECOND} from '../../contract/limits';
import {serverUrl} from '../device/buildSettings';
import {learnServerTime} from '../serverClock';

const TIMEOUT_MS = 15 * SECOND;

/** The token in use, and whether the server last answered or refused it. */
export const useConnection = create(() => ({
  token: null,
  reachable: true,
  refused: false,
}));

/** `code` is the server's, or OFFLINE, TIMEOUT, BAD_ANSWER or a device's. */
export class Failure extends Error {
  constructor(code, details) {
    super(code);
    Object.assign(this, {code}, details);
  }

  /** The server itself said no, and would say so again. */
  get isFinal() {
    return this.status < 500 && ![401, 429].includes(this.status);
  }
}

/** For `catch`, where "not there" may only mean that an earlier try worked. */
export function unlessGone(failure) {
  if (!['NOT_FOUND', 'REMOVED'].includes(failure.code)) throw failure;
}

function readRefusal({status, data, headers}) {
  const refusal = answers.error.safeParse(data).data;
  // Anything else comes from a proxy or a Wi-Fi sign-in page.
  if (!refusal) return new Failure('BAD_ANSWER');
  return new Failure(refusal.code, {
    status,
    limit: refusal.limit,
    retryAfter: Number(headers['retry-after']) || undefined,
  });
}

function readAnswer(response, schema) {
  if (response.status >= 300) return {failure: readRefusal(response)};
  if (!schema) return {};
  const answer = schema.safeParse(response.data).data;
  return answer ? {answer} : {failure: new Failure('BAD_ANSWER')};
}

// By the time taken, since Android reports its time-out as a network error.
function noAnswer(sentAt) {
  const timedOut = Date.now() - sentAt > TIMEOUT_MS - SECOND;
  return {failure: new Failure(timedOut ? 'TIMEOUT' : 'OFFLINE')};
}

/** Resolves to the answer as `schema` reads it, or throws a `Failure`. */
export async function request(method, url, {body, params, schema} = {}) {
  const {token} = useConnection.getState();
  const sentAt = Date.now();
  const {answer, failure} = await axios
    .request({
      baseURL: serverUrl,
      method,
      url,
      params,
      data: body,
      headers: {
        Authorization: token ? `Bearer ${token}` : false,
        'Content-Type': body ? 'application/json' : false,
      },
      timeout: TIMEOUT_MS,
      validateStatus: null,
    })
    .then(
      (response) => readAnswer(response, schema),
      () => noAnswer(sentAt),
    );

  // An answer for an identity that has since been erased must not be stored.
  if (useConnection.getState().token !== token) throw new Failure('OFFLINE');

  useConnection.setState({
    reachable: !failure || failure.status < 500,
    ...(failure?.status === 401 && {refused: true}),
  });
  if (failure) throw failure;

  const serverTime = answer?.serverTime ?? answer?.room?.serverTime;
  if (serverTime) learnServerTime(serverTime, sentAt);
  return answer;
}
