import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Card from '../../components/Card';
import Spread from '../../components/Spread';
import Label from '../../components/text/Label';
import Quote from '../../components/text/Quote';
import {useMyId} from '../../data/account/profile';
import {formatMoment} from '../../logic/localization/times';
import useTranslator from '../../logic/localization/useTranslator';

export default function MeditationCard({meditation, author, onEdit, onDelete}) {
  const t = useTranslator();
  const {authorId, body, verseRef, quoteText, createdAt, editedAt} = meditation;
  const mine = authorId === useMyId();
  const edited = editedAt ? ` · ${t('meditations.edited')}` : '';

  return (
    <Card testID="meditations.entry">
      <Spread>
        <Label kind="strong">{author}</Label>
        <Label kind="small" tone="muted">
          {`${formatMoment(t, createdAt)}${edited}`}
        </Label>
      </Spread>
      {verseRef || quoteText ? (
        <Quote verseRef={verseRef} quoteText={quoteText} />
      ) : null}
      <Label selectable>{body}</Label>
      {mine ? (
        <ButtonRow>
          <Button
            compact
            kind="outline"
            label={t('meditations.edit')}
            onPress={() => onEdit(meditation)}
            testID="meditations.entry.edit"
          />
          <Button
            compact
            kind="danger"
            label={t('meditations.delete')}
            onPress={() => onDelete(meditation)}
            testID="meditations.entry.delete"
          />
        </ButtonRow>
      ) : null}
    </Card>
  );
}
