import {useState} from 'react';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import useTranslator from '../../logic/localization/useTranslator';

/** What keeps someone from reading it all and still holding up the room. */
export default function ReaderQuestions({timer, scrolled}) {
  const t = useTranslator();
  const [askedToStart, setAskedToStart] = useState(false);
  const {state, isCurrent, movesOnAlone, guard, send} = timer;

  if (guard.asking) {
    return (
      <ConfirmPopup
        title={t('reader.askCompleteTitle')}
        lines={[t('reader.askComplete'), movesOnAlone && t('reader.alone')]}
        confirmLabel={t('reader.complete')}
        onConfirm={() => send('complete')}
        onClose={guard.stay}
        other={{label: t('reader.leaveAnyway'), onPress: guard.leave}}
        testID="reader.askComplete"
      />
    );
  }
  if (scrolled && isCurrent && state === 'notStarted' && !askedToStart) {
    return (
      <ConfirmPopup
        title={t('reader.askStartTitle')}
        lines={[t('reader.askStart')]}
        confirmLabel={t('reader.start')}
        onConfirm={() => send('start')}
        onClose={() => setAskedToStart(true)}
        other={{label: t('reader.justLook')}}
        testID="reader.askStart"
      />
    );
  }
  return null;
}
