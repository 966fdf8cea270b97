import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatFullDate } from '../../domain/dates';
import { formatShortSlotName } from '../../domain/poses';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { splitIntoChunks } from '../../utils/arrays';
import AppText from '../ui/AppText';
import DateSheet from '../ui/DateSheet';
import Grid from '../ui/Grid';
import PagedList from '../ui/PagedList';
import PhotoTile, { TILE_GAP } from '../ui/PhotoTile';
import Stack from '../ui/Stack';
import TextButton from '../ui/TextButton';
import DraftSheet from './DraftSheet';

const COLUMN_COUNT = 3;

function createRows(groups) {
  return groups.flatMap((group) => [
    { type: 'heading', key: String(group.localDate), ...group },
    ...splitIntoChunks(group.drafts, COLUMN_COUNT).map((drafts) => ({
      type: 'photos',
      key: drafts[0].id,
      drafts,
    })),
  ]);
}

/** The groups of groupDrafts. Choosing a pose moves on to the next photo. */
export default function DraftList({ groups, header, onUpdate, onRemove }) {
  const currentDate = useCurrentDate();
  const [openDraftId, setOpenDraftId] = useState(null);
  const [redatedDrafts, setRedatedDrafts] = useState(null);
  const drafts = groups.flatMap((group) => group.drafts);
  const openIndex = drafts.findIndex((draft) => draft.id === openDraftId);

  function openNextDraft() {
    setOpenDraftId(drafts[openIndex + 1]?.id ?? null);
  }

  function handleSelectPose(pose) {
    onUpdate([openDraftId], { pose });
    openNextDraft();
  }

  function handleRemove() {
    onRemove(openDraftId);
    openNextDraft();
  }

  function handleChangeDate() {
    setRedatedDrafts([drafts[openIndex]]);
    setOpenDraftId(null);
  }

  function handleSelectDate(localDate) {
    const draftIds = redatedDrafts.map((draft) => draft.id);
    onUpdate(draftIds, { localDate });
  }

  function renderRow({ item: row }) {
    if (row.type === 'heading') {
      return (
        <GroupHeading localDate={row.localDate} onChangeDate={() => setRedatedDrafts(row.drafts)} />
      );
    }
    return (
      <View style={styles.photos}>
        <Grid columnCount={COLUMN_COUNT} gap={TILE_GAP}>
          {row.drafts.map(({ id, name, thumbnailUri, pose }) => (
            <PhotoTile
              key={id}
              uri={thumbnailUri}
              label={`${name}, ${pose.poseName}`}
              tag={formatShortSlotName({ ...pose, slotIndex: 0 })}
              onPress={() => setOpenDraftId(id)}
            />
          ))}
        </Grid>
      </View>
    );
  }

  return (
    <>
      <PagedList
        data={createRows(groups)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        renderItem={renderRow}
      />
      {openIndex >= 0 && (
        <DraftSheet
          draft={drafts[openIndex]}
          title={`Which pose? ${openIndex + 1} of ${drafts.length}`}
          onSelectPose={handleSelectPose}
          onChangeDate={handleChangeDate}
          onRemove={handleRemove}
          onClose={() => setOpenDraftId(null)}
        />
      )}
      {redatedDrafts && (
        <DateSheet
          title="Date taken"
          initialDate={redatedDrafts[0].localDate ?? currentDate}
          maximumDate={currentDate}
          onSelect={handleSelectDate}
          onClose={() => setRedatedDrafts(null)}
        />
      )}
    </>
  );
}

function GroupHeading({ localDate, onChangeDate }) {
  return (
    <Stack isRow isSpread style={styles.heading}>
      <AppText variant="sectionTitle" tone={localDate ? 'text' : 'warning'} role="heading">
        {localDate ? formatFullDate(localDate) : 'No date'}
      </AppText>
      <TextButton title={localDate ? 'Change date' : 'Set date'} onPress={onChangeDate} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
  photos: { paddingBottom: TILE_GAP },
});
