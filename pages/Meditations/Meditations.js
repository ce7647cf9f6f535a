import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import Popup from '../../components/popups/Popup';
import api from '../../data/api/calls';
import {deleteMeditation, postDraft, saveEdit} from '../../data/meditations';
import usePagedList from '../../data/usePagedList';
import {formatMission} from '../../logic/localization/references';
import useTranslator from '../../logic/localization/useTranslator';
import {findMember, nameMembers} from '../../logic/members';
import {SPACE} from '../../styles/metrics';
import StaleBanner from '../parts/StaleBanner';
import withRoom from '../parts/withRoom';
import Composer from './Composer';
import MeditationCard from './MeditationCard';

export default withRoom(function Meditations({
  room,
  mission,
  composing,
  navigation,
}) {
  const t = useTranslator();
  const {bottom} = useSafeAreaInsets();
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const fetchPage = useCallback(
    async (cursor) => {
      const page = await api.listMeditations(mission.id, cursor);
      return {items: page.meditations, nextCursor: page.nextCursor};
    },
    [mission.id],
  );
  // Every change to a meditation raises the room's version.
  const list = usePagedList(fetchPage, room.version);
  const named = {members: nameMembers(room.members)};

  const header = (
    <View style={styles.header}>
      {list.items ? <StaleBanner testID="meditations.stale" /> : null}
      <Card>
        <Composer
          draftId={mission.id}
          label={t('meditations.yours')}
          hint={t('meditations.membersOnly')}
          submitLabel={t('meditations.post')}
          autoFocus={composing}
          onSubmit={(body) => postDraft(mission.id, body).then(list.reload)}
          testID="meditations.compose"
        />
      </Card>
    </View>
  );

  const footer = (
    <View style={[styles.row, {paddingBottom: bottom + SPACE}]}>
      {!list.items || list.hasMore ? (
        <Pending
          failure={list.failure}
          onRetry={list.reload}
          testID="meditations"
        />
      ) : null}
      {list.items?.length === 0 ? (
        <EmptyState
          icon="edit-note"
          title={t('meditations.empty')}
          text={t('meditations.emptyAdvice')}
          testID="meditations.empty"
        />
      ) : null}
    </View>
  );

  const renderRow = ({item}) => (
    <View style={styles.row}>
      <MeditationCard
        meditation={item}
        author={findMember(named, item.authorId)?.name ?? item.nickname}
        onEdit={setEditing}
        onDelete={setDeleting}
      />
    </View>
  );

  return (
    <Page
      list
      title={`${t('meditations.title')} · ${formatMission(t, mission)}`}
      onBack={navigation.goBack}
      testID="meditations">
      <FlashList
        data={list.items}
        renderItem={renderRow}
        keyExtractor={({id}) => id}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={list.hasMore ? list.loadMore : undefined}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        testID="meditations.list"
      />
      {editing ? (
        <Popup
          title={t('meditations.edit')}
          onClose={() => setEditing(null)}
          testID="meditations.editing">
          <Composer
            autoFocus
            draftId={editing.id}
            savedBody={editing.body}
            label={t('meditations.yours')}
            submitLabel={t('common.save')}
            onSubmit={async (body) => {
              await saveEdit(editing.id, body);
              setEditing(null);
              list.reload();
            }}
            testID="meditations.editing"
          />
        </Popup>
      ) : null}
      {deleting ? (
        <ConfirmPopup
          destructive
          title={t('meditations.deleteTitle')}
          lines={[t('meditations.deleteText')]}
          confirmLabel={t('meditations.delete')}
          onConfirm={() => deleteMeditation(deleting.id).then(list.reload)}
          onClose={() => setDeleting(null)}
          testID="meditations.deleting"
        />
      ) : null}
    </Page>
  );
});

const styles = StyleSheet.create({
  header: {padding: SPACE, gap: SPACE},
  row: {paddingHorizontal: SPACE, paddingBottom: SPACE},
});
