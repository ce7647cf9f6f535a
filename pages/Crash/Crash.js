import Button from '../../components/buttons/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import useTranslator from '../../logic/localization/useTranslator';

export default function Crash({onRestart}) {
  const t = useTranslator();
  return (
    <Page title={t('app.name')} testID="crash">
      <EmptyState
        icon="error-outline"
        title={t('crash.title')}
        text={t('crash.text')}
      />
      <Button
        label={t('noRoom.home')}
        onPress={onRestart}
        testID="crash.home"
      />
    </Page>
  );
}
