import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Spread from '../../components/Spread';
import Label from '../../components/text/Label';
import {serverNow} from '../../data/serverClock';
import {formatDay, recentDays} from '../../logic/localization/times';
import useTranslator from '../../logic/localization/useTranslator';
import TickCell from './TickCell';

const WEEK = 7;
const DAYS = 4 * WEEK;

export default function RecentDays({readDays}) {
  const t = useTranslator();
  const days = recentDays(serverNow(), DAYS).map((day) => ({
    ...day,
    read: readDays.includes(day.key),
  }));

  return (
    <Card testID="progress.days">
      <Spread>
        <Label role="heading" kind="strong">
          {t('progress.recent')}
        </Label>
        <Label tone="muted">
          {t('progress.daysRead', {
            count: days.filter(({read}) => read).length,
          })}
        </Label>
      </Spread>
      <View style={styles.grid}>
        {days.slice(0, WEEK).map(({key, date}) => (
          <Label
            key={key}
            aria-hidden
            kind="small"
            tone="muted"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}>
            {t('time.weekdayLetters')[date.getDay()]}
          </Label>
        ))}
        {days.map(({key, date, read}) => (
          <TickCell
            key={key}
            number={date.getDate()}
            name={formatDay(t, date)}
            ticked={read}
            testID="progress.day"
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  weekday: {width: '14.28%', textAlign: 'center'},
});
