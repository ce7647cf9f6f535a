import {create} from 'zustand';
import {createStoredState} from './storedState';

/** Things the user must not miss. Each stays, over any screen, until dismissed. */
export const useAnnouncements = createStoredState('announcements', {list: []});

export const useIsAnnouncing = () =>
  useAnnouncements(({list}) => list.length > 0);

export const isAnnounced = (id) =>
  useAnnouncements.getState().list.some((item) => item.id === id);

const except = (list, id) => list.filter((item) => item.id !== id);

/** `kind` names its translation. A second one with the same `id` replaces it. */
export const announce = (announcement) =>
  useAnnouncements.update(({list}) => ({
    list: [...except(list, announcement.id), announcement],
  }));

export const dismissAnnouncement = (id) =>
  useAnnouncements.update(({list}) => ({list: except(list, id)}));

const TOAST_LINES = 4;

/** Lines that show for a few seconds, newest first. */
export const useToast = create(() => ({lines: []}));

export const showToast = (text) =>
  useToast.setState(({lines}) => ({
    lines: [...new Set([text, ...lines])].slice(0, TOAST_LINES),
  }));

export const hideToast = () => useToast.setState({lines: []});
