import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IMPORT_MAX_PHOTO_COUNT } from '../../constants/limits';
import { useToast } from '../../context/ToastContext';
import { groupDrafts } from '../../domain/importDrafts';
import { createShowOption } from '../../domain/options';
import { getEnabledSlots } from '../../domain/sessionPlan';
import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useImportDrafts } from '../../hooks/useImportDrafts';
import { useSaveDraftsMutation } from '../../store/photoEndpoints';
import { useGetPlanQuery } from '../../store/planEndpoints';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import DiscardDialog from '../ui/DiscardDialog';
import EmptyState from '../ui/EmptyState';
import LoadingState from '../ui/LoadingState';
import OptionRow from '../ui/OptionRow';
import ProgressDialog from '../ui/ProgressDialog';
import RowGroup from '../ui/RowGroup';
import Screen from '../ui/Screen';
import Stack from '../ui/Stack';
import DraftList from './DraftList';
import ImportNotices from './ImportNotices';

const FALLBACK_POSES = [{ poseId: 'front', poseName: 'Front' }];

export default function ImportForm({ header, shows, initialShowId }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [showId, setShowId] = useState(initialShowId);
  const { data: plan } = useGetPlanQuery(showId);
  const [saveDrafts] = useSaveDraftsMutation();
  const { drafts, unreadableNames, ...importer } = useImportDrafts();
  const discardGuard = useDiscardGuard(drafts.length > 0);
  const planPoses = plan ? getEnabledSlots(plan) : [];
  const groups = groupDrafts(drafts, planPoses.length > 0 ? planPoses : FALLBACK_POSES);
  const photoCountText = formatCount(drafts.length, 'photo');
  const notices = <ImportNotices draftCount={drafts.length} unreadableNames={unreadableNames} />;

  const [handleSave, isSaving] = useAsyncAction(async () => {
    await saveDrafts({ showId, groups }).unwrap();
    showToast({ message: `Imported ${photoCountText}.` });
    discardGuard.allowExit();
    navigation.popTo('Tabs', { screen: 'Library', params: { showId } });
  }, 'Couldn’t import. Check your free space and try again.');

  if (drafts.length === 0) {
    const pickButtons = (
      <Stack gap="md">
        <Button
          title="Choose from Photos"
          icon="images-outline"
          onPress={importer.pickFromPhotos}
        />
        <Button
          title="Choose from Files"
          icon="folder-outline"
          variant="secondary"
          onPress={importer.pickFromFiles}
        />
      </Stack>
    );
    return (
      <Screen header={header} footer={pickButtons}>
        {notices}
        {/* The system picker closes before it has copied or downloaded the photos. */}
        {importer.isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="images-outline"
            title="Bring in your older photos"
            message={`Pick up to ${IMPORT_MAX_PHOTO_COUNT}. We group them by the day they were taken and remove their location.`}
          />
        )}
        {importer.progress !== null && (
          <ProgressDialog
            icon="images-outline"
            title="Reading your photos"
            progress={importer.progress}
            onCancel={importer.cancelTask}
          />
        )}
      </Screen>
    );
  }

  const listHeader = (
    <Stack gap="md">
      <RowGroup>
        <OptionRow
          title="Show"
          options={shows.map(createShowOption)}
          value={showId}
          onChange={setShowId}
        />
      </RowGroup>
      {notices}
      <AppText tone="secondary">
        Poses follow your check-in order. Tap a photo to change its pose.
      </AppText>
    </Stack>
  );
  const saveButton = groups[0].localDate ? (
    <Button
      title={`Import ${photoCountText}`}
      icon="checkmark"
      isBusy={isSaving}
      onPress={handleSave}
    />
  ) : (
    <Button title="Set the missing date to import" isDisabled />
  );
  return (
    <Screen header={header} footer={saveButton} isScrollable={false}>
      <DraftList
        groups={groups}
        header={listHeader}
        onUpdate={importer.updateDrafts}
        onRemove={importer.removeDraft}
      />
      <DiscardDialog
        title="Discard this import?"
        message="These photos aren’t in your library yet."
        {...discardGuard.dialogProps}
      />
    </Screen>
  );
}
