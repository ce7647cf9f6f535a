import uuid from 'react-native-uuid';
import {withoutKey} from '../logic/records';
import {verseKey} from '../logic/verses';
import api from './api/calls';
import {unlessGone} from './api/client';
import {createStoredState} from './storedState';

/** Unsent text: a new meditation by its mission's id, an edit by its own. */
const useDrafts = createStoredState('drafts', {byId: {}});

export const draftOf = (id) => useDrafts.getState().byId[id];

export const useDraftQuote = (id) => useDrafts(({byId}) => byId[id]?.quote);

export const changeDraft = (id, change) =>
  useDrafts.update(({byId}) => ({
    byId: {...byId, [id]: {clientId: uuid.v4(), ...byId[id], ...change}},
  }));

const discardDraft = (id) =>
  useDrafts.update(({byId}) => ({byId: withoutKey(byId, id)}));

export function quoteInDraft(missionId, {book, chapter, verse, text}) {
  changeDraft(missionId, {
    quote: {verseRef: {book, chapter, verse}, quoteText: text},
  });
}

const contentOf = ({body, verseRef}) =>
  `${verseRef ? verseKey(verseRef) : ''} ${body}`;

export const deleteMeditation = (id) =>
  api.deleteMeditation(id).catch(unlessGone);

export async function postDraft(missionId, body) {
  const content = {body, ...draftOf(missionId).quote};
  const post = () =>
    api.postMeditation(missionId, {
      clientId: draftOf(missionId).clientId,
      ...content,
    });

  // An earlier try may have arrived unanswered and used up the draft's id. If
  // that meditation differs from this one, or has been deleted, this one is new.
  const first = await post().catch(unlessGone);
  if (!first || contentOf(first.meditation) !== contentOf(content)) {
    changeDraft(missionId, {clientId: uuid.v4()});
    await post();
  }
  discardDraft(missionId);
}

export async function saveEdit(id, body) {
  await api.editMeditation(id, {body});
  discardDraft(id);
}
