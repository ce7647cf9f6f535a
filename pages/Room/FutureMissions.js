import Card from '../../components/Card';
import Row from '../../components/Row';
import useTranslator from '../../logic/localization/useTranslator';
import SealedCard from '../parts/SealedCard';

export default function FutureMissions({room}) {
  const t = useTranslator();
  const {currentMission, lockedMissionCount} = room;

  if (lockedMissionCount === 0) {
    return (
      <Card rows>
        <Row
          first
          icon="flag"
          label={t('room.lastMission')}
          detail={t('room.lastMissionText')}
          testID="room.last"
        />
      </Card>
    );
  }
  return (
    <>
      <SealedCard
        title={t('mission.number', {index: currentMission.index + 1})}
        detail={t('sealed.opensWhen')}
        testID="room.next"
      />
      {lockedMissionCount > 1 ? (
        <SealedCard
          title={t('sealed.more', {number: lockedMissionCount - 1})}
          testID="room.locked"
        />
      ) : null}
    </>
  );
}
