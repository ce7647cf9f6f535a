import {useEffect, useState} from 'react';
import {Pressable} from 'react-native';
import Icon from '../../components/Icon';
import Label from '../../components/text/Label';
import {SECOND} from '../../contract/limits';
import {useConnection} from '../../data/api/client';
import {sync, useSync} from '../../data/sync';
import useTranslator from '../../logic/localization/useTranslator';
import {PRESSED, RADIUS, SPACE, TOUCH} from '../../styles/metrics';
import {themedStyles} from '../../styles/theming';

const SLOW_MS = 3 * SECOND;

function useSlowSync() {
  const busy = useSync((state) => state.busy);
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!busy) return undefined;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [busy]);
  return slow;
}

/** Says that the page shows what was last known, while that is so. */
export default function StaleBanner({style, testID}) {
  const t = useTranslator();
  const styles = useStyles();
  const reachable = useConnection((state) => state.reachable);
  const failed = useSync((state) => state.failure !== null);
  const slow = useSlowSync();
  if (reachable && !failed && !slow) return null;

  const cause = reachable ? 'updating' : 'offline';
  return (
    <Pressable
      role="button"
      onPress={() => sync()}
      testID={testID}
      style={({pressed}) => [styles.banner, style, pressed && PRESSED]}>
      <Icon name={reachable ? 'sync' : 'cloud-off'} tone="ink" size={20} />
      <Label kind="small" style={styles.text}>
        {t(`stale.${cause}`)}
      </Label>
      <Label kind="smallStrong" style={styles.retry}>
        {t('common.retry')}
      </Label>
    </Pressable>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE,
    minHeight: TOUCH,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: theme.highlight,
  },
  text: {flex: 1},
  retry: {maxWidth: '30%'},
}));
