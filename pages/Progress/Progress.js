import {useEffect} from 'react';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {refreshStats, useStats} from '../../data/account/stats';
import useTranslator from '../../logic/localization/useTranslator';
import useAction from '../../logic/useAction';
import StaleBanner from '../parts/StaleBanner';
import useOnScreen from '../parts/useOnScreen';
import Checklist from './Checklist';
import RecentDays from './RecentDays';
import Totals from './Totals';

export default function Progress() {
  const t = useTranslator();
  const stats = useStats((state) => state.stats);
  const onScreen = useOnScreen();
  const {run: load, failure} = useAction(refreshStats);

  useEffect(() => {
    if (onScreen) load();
  }, [onScreen, load]);

  return (
    <Page title={t('progress.title')} testID="progress">
      {stats ? (
        <>
          <StaleBanner testID="progress.stale" />
          <Totals stats={stats} />
          <RecentDays readDays={stats.readDays} />
          <Checklist readChapters={stats.readChapters} />
        </>
      ) : (
        <Pending failure={failure} onRetry={load} testID="progress" />
      )}
    </Page>
  );
}
