import {create} from 'zustand';
import {createStoredState} from './storedState';

/** Things the user must not miss. Each stays, over any screen, until dismissed. */
export const useAnnouncements = createStoredState('announcements', {list: []});

const except = (list, id) => list.filter((item) => item.id !== id);

/** `kind` names its translation. A second one with the same `id` replaces it. */
export const announce = (announcement) =>
  useAnnouncements.update(({list}) => ({
    list: [...except(list, announcement.id), announcement],
  }));

export const dismissAnnouncement = (id) =>
  useAnnouncements.update(({list}) => ({list: except(list, id)}));

/** A line that shows for a few seconds. */
export const useToast = create(() => ({toast: null}));

export const showToast = (text) => useToast.setState({toast: {text}});

export const hideToast = () => useToast.setState({toast: null});
