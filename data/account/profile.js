import {translatorFor} from '../../logic/localization/translator';
import api from '../api/calls';
import {createStoredState} from '../storedState';

export const useProfile = createStoredState('profile', {
  userId: null,
  nickname: '',
  fontSize: 'M',
  themeId: 0,
  language: null,
  lookUnsent: false,
  deleteRequested: false,
});

export const myId = () => useProfile.getState().userId;

export const useMyId = () => useProfile((profile) => profile.userId);

export const currentTranslator = () =>
  translatorFor(useProfile.getState().language);

export const adoptUser = ({id, nickname, fontSize, themeId}) =>
  useProfile.commit(({lookUnsent}) => ({
    userId: id,
    nickname,
    ...(!lookUnsent && {fontSize, themeId}),
  }));

/** The phone's font and theme win; the server keeps them for a reinstall. */
export async function sendLook() {
  const {lookUnsent, fontSize, themeId} = useProfile.getState();
  if (!lookUnsent) return;
  await api.changeUser({fontSize, themeId});
  useProfile.update((now) => ({
    lookUnsent: now.fontSize !== fontSize || now.themeId !== themeId,
  }));
}

export function changeLook(change) {
  useProfile.update({...change, lookUnsent: true});
  // Offline, the next sync sends it.
  sendLook().catch(() => {});
}

export const changeLanguage = (language) => useProfile.update({language});

export async function changeNickname(nickname) {
  const {user} = await api.changeUser({nickname});
  useProfile.update({nickname: user.nickname});
}
