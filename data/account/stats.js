import {getTimeZone} from 'react-native-localize';
import coalesce from '../../logic/coalesce';
import api from '../api/calls';
import {createStoredState} from '../storedState';

export const useStats = createStoredState('stats', {stats: null});

export const refreshStats = coalesce(async () => {
  useStats.update({stats: await api.getStats(getTimeZone())});
});
