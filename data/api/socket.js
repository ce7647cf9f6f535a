import {socketEvent} from '../../contract/events';
import {LIMITS} from '../../contract/limits';
import backoff from '../../logic/backoff';
import {serverUrl} from '../device/buildSettings';

const SILENCE_MS = 2 * LIMITS.heartbeatMs + 5000;

/**
 * Keeps the device's one socket open. `onGap` is called whenever events may
 * have been missed: when it opens and when it is lost.
 */
export default function keepSocketOpen(token, {onEvent, onGap}) {
  let socket = null;
  let timer = null;
  let failures = 0;

  function after(ms, next) {
    clearTimeout(timer);
    timer = setTimeout(next, ms);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function lose() {
    close();
    after(backoff(failures++), open);
    onGap();
  }

  function open() {
    close();
    const address = `${serverUrl.replace(/^http/, 'ws')}/socket`;
    socket = new WebSocket(address, ['bearer', token]);
    after(SILENCE_MS, lose);
    socket.onopen = () => onGap();
    socket.onclose = lose;
    // A close always follows an error.
    socket.onerror = () => {};
    socket.onmessage = ({data}) => {
      // Only a frame proves it sound: a refused socket may open and then close.
      failures = 0;
      after(SILENCE_MS, lose);
      const event = socketEvent.safeParse(JSON.parse(data)).data;
      if (event) onEvent(event);
    };
  }

  open();
  return {reopen: open, close};
}
