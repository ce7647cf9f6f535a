import api from '../api/calls';
import {unlessGone} from '../api/client';
import {refreshRoom} from './refresh';
import {dropRoom, keepRoom, roomById} from './store';

async function keepAnswer(call) {
  const {room} = await call;
  keepRoom(room);
  return room;
}

export const createRoom = (values) => keepAnswer(api.createRoom(values));

export const joinRoom = (values) => keepAnswer(api.joinRoom(values));

export const renewCode = (roomId) => keepAnswer(api.renewCode(roomId));

export async function leaveRoom(roomId) {
  await api.leaveRoom(roomId).catch(unlessGone);
  dropRoom(roomId);
}

export async function removeMember(roomId, userId) {
  await api.removeMember(roomId, userId).catch(unlessGone);
  await refreshRoom(roomId);
}

export async function encourage(roomId, toId) {
  await api.encourage({missionId: roomById(roomId).currentMission.id, toId});
  const room = roomById(roomId);
  if (room) keepRoom({...room, encouragedIds: [...room.encouragedIds, toId]});
}
