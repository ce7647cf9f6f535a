import {StyleSheet, View} from 'react-native';
import Button from '../../components/buttons/Button';
import GlyphButton from '../../components/buttons/GlyphButton';
import TextField from '../../components/inputs/TextField';
import FailureText from '../../components/text/FailureText';
import Quote from '../../components/text/Quote';
import {LIMITS} from '../../contract/limits';
import {meditationChanges} from '../../contract/requests';
import {changeDraft, draftOf, useDraftQuote} from '../../data/meditations';
import useTranslator from '../../logic/localization/useTranslator';
import useContractForm from '../parts/useContractForm';

/** Writes a meditation. What is typed is kept as a draft until it is sent. */
export default function Composer({
  draftId,
  savedBody = '',
  submitLabel,
  onSubmit,
  testID,
  ...fieldProps
}) {
  const t = useTranslator();
  const quote = useDraftQuote(draftId);
  const {form, submit} = useContractForm(
    meditationChanges,
    {body: draftOf(draftId)?.body ?? savedBody},
    async ({body}) => {
      await onSubmit(body);
      form.reset({body: ''});
    },
  );

  return (
    <>
      {quote ? (
        <View style={styles.quote}>
          <Quote {...quote} testID={`${testID}.quote`} />
          <GlyphButton
            icon="close"
            label={t('meditations.removeQuote')}
            onPress={() => changeDraft(draftId, {quote: undefined})}
            testID={`${testID}.removeQuote`}
          />
        </View>
      ) : null}
      <TextField
        multiline
        form={form}
        name="body"
        max={LIMITS.meditationCharacters}
        readOnly={submit.busy}
        onChangeText={(body) => changeDraft(draftId, {body})}
        testID={`${testID}.body`}
        {...fieldProps}
      />
      <FailureText failure={submit.failure} testID={`${testID}.failure`} />
      <Button
        label={submit.failure ? t('common.retry') : submitLabel}
        busy={submit.busy}
        onPress={submit.run}
        testID={`${testID}.submit`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quote: {flexDirection: 'row', justifyContent: 'space-between'},
});
