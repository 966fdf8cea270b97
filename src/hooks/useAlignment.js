import { useState } from 'react';
import { useToast } from '../context/ToastContext';
import { fitAlignment, IDENTITY_TRANSFORM } from '../domain/alignment';
import { getManualTransform } from '../domain/comparison';
import { useGetLandmarksQuery, useSetManualTransformMutation } from '../store/compareEndpoints';

/** Adds hasDetectionFailed and `landmarks`: undefined until detected, and null without a person. */
function usePhotoWithLandmarks(photo) {
  const { currentData, isError } = useGetLandmarksQuery({ id: photo.id, fileUri: photo.fileUri });
  return { ...photo, landmarks: currentData, hasDetectionFailed: isError };
}

function getAutoStatus(photos, autoTransform) {
  if (photos.some((photo) => photo.hasDetectionFailed)) {
    return 'failed';
  }
  if (photos.some((photo) => photo.landmarks === undefined)) {
    return 'detecting';
  }
  if (photos.some((photo) => photo.landmarks === null)) {
    return 'noPerson';
  }
  return autoTransform ? 'aligned' : 'noFit';
}

/**
 * Aligns the second photo onto the first. A stored manual transform applies unless the athlete
 * switches auto-align on. status is 'off', 'manual', 'detecting', 'aligned', 'noPerson', 'noFit'
 * or 'failed'.
 */
export function useAlignment([firstPhoto, secondPhoto]) {
  const showToast = useToast();
  const [setManualTransform] = useSetManualTransformMutation();
  const [autoChoice, setAutoChoice] = useState(null);
  // The latest adjustment is displayed from here, because the stored one can be several saves old.
  const [adjustment, setAdjustment] = useState(null);
  const referencePhoto = usePhotoWithLandmarks(firstPhoto);
  const movingPhoto = usePhotoWithLandmarks(secondPhoto);

  const pairKey = `${firstPhoto.id}:${secondPhoto.id}`;
  const manualTransform =
    adjustment?.pairKey === pairKey
      ? adjustment.transform
      : getManualTransform(referencePhoto, movingPhoto);
  const autoTransform = fitAlignment(referencePhoto, movingPhoto);
  // Off holds for every pair. On overrides a manual transform only for the pair it was chosen on.
  const isAuto =
    autoChoice?.isOn !== false && (!manualTransform || autoChoice?.pairKey === pairKey);
  const manualStatus = manualTransform ? 'manual' : 'off';

  async function saveTransform(transform) {
    setAdjustment({ pairKey, transform });
    setAutoChoice((choice) => (choice?.isOn ? null : choice));
    const { error } = await setManualTransform({
      referencePhotoId: firstPhoto.id,
      movingPhotoId: secondPhoto.id,
      transform,
    });
    if (error) {
      showToast({ message: 'Couldn’t remember that adjustment.', tone: 'danger' });
    }
  }

  return {
    layers: [
      { photo: referencePhoto, transform: IDENTITY_TRANSFORM },
      {
        photo: movingPhoto,
        transform: (isAuto && autoTransform) || manualTransform || IDENTITY_TRANSFORM,
      },
    ],
    isAuto,
    hasManualTransform: manualTransform !== null,
    status: isAuto ? getAutoStatus([referencePhoto, movingPhoto], autoTransform) : manualStatus,
    setIsAuto: (isOn) => setAutoChoice({ pairKey, isOn }),
    saveTransform,
  };
}
