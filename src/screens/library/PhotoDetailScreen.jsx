import { useEffect, useState } from 'react';
import Backdrop from '../../components/cutout/Backdrop';
import BackdropPicker from '../../components/cutout/BackdropPicker';
import PhotoActions from '../../components/library/PhotoActions';
import PhotoPager from '../../components/library/PhotoPager';
import AppText from '../../components/ui/AppText';
import IconButton from '../../components/ui/IconButton';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import StackHeader from '../../components/ui/StackHeader';
import StoredImage from '../../components/ui/StoredImage';
import { exceedsBitmapLimit } from '../../domain/comparison';
import { formatSlotName } from '../../domain/poses';
import { useCheckInCaption } from '../../hooks/useCheckInCaption';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSettings } from '../../hooks/useSettings';
import { useListKeepersInfiniteQuery } from '../../store/photoEndpoints';

/** route.params.criteria selects the keepers to swipe through; see listKeepers. */
export default function PhotoDetailScreen({ navigation, route }) {
  const { backdropId } = useSettings();
  const getCaption = useCheckInCaption();
  const query = usePagedQuery(useListKeepersInfiniteQuery(route.params.criteria));
  const { items: photos, loadMore } = query;
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [prefersCutout, setPrefersCutout] = useState(false);
  const index = photos.findIndex((candidate) => candidate.id === photoId);
  const photo = photos[index];
  const needsNextPage = !photo || index >= photos.length - 2;

  useEffect(() => {
    if (needsNextPage) {
      loadMore();
    }
  }, [needsNextPage, loadMore]);

  function selectIndex(nextIndex) {
    setPhotoId(photos[nextIndex].id);
  }

  function handleDeleted() {
    const adjacentPhoto = photos[index + 1] ?? photos[index - 1];
    if (adjacentPhoto) {
      setPhotoId(adjacentPhoto.id);
    } else {
      navigation.goBack();
    }
  }

  function isShownAsCutout(candidate) {
    return prefersCutout && candidate.cutoutUri !== null;
  }

  function renderPhoto(pagePhoto) {
    const isCutout = isShownAsCutout(pagePhoto);
    return (
      <>
        {isCutout && <Backdrop backdropId={backdropId} />}
        <StoredImage
          path={isCutout ? pagePhoto.cutoutUri : pagePhoto.fileUri}
          label={`${formatSlotName(pagePhoto)}, ${isCutout ? 'cut out' : 'full size'}`}
          allowDownscaling={pagePhoto !== photo || exceedsBitmapLimit(photo)}
        />
      </>
    );
  }

  if (!photo) {
    return (
      <Screen header={<StackHeader title="Photo" />}>
        <QueryFallback queries={[query]} />
      </Screen>
    );
  }

  const { title, detail } = getCaption(photo);
  const footer = (
    <Stack gap="md">
      <Stack isRow>
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          isPlain
          isDisabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <Stack isFilling>
          <AppText variant="sectionTitle" isCentered>
            {title}
          </AppText>
          <AppText tone="secondary" isCentered>
            {detail}
          </AppText>
        </Stack>
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          isPlain
          isDisabled={index === photos.length - 1}
          onPress={() => selectIndex(index + 1)}
        />
      </Stack>
      <PhotoActions
        photo={photo}
        isCutout={isShownAsCutout(photo)}
        onCutoutChange={setPrefersCutout}
        onDeleted={handleDeleted}
      />
    </Stack>
  );
  return (
    <Screen
      header={<StackHeader title={formatSlotName(photo)} />}
      footer={footer}
      isScrollable={false}
    >
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={selectIndex}
        renderPhoto={renderPhoto}
      />
      {isShownAsCutout(photo) && <BackdropPicker />}
    </Screen>
  );
}
