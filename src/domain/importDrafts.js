// A draft is a picked photo that is not saved yet: { id, name, uri, thumbnailUri, width, height,
// localDate, localTime, pose }. localDate is null until known; pose is null until the athlete picks one.

const DEFAULT_TIME = '12:00:00';

/** Returns { localDate, localTime } for YYYY-MM-DDTHH:mm:ss. A missing or future date must be asked for. */
export function parseCaptureTime(exifDate, currentDate) {
  const [localDate, localTime] = exifDate?.split('T') ?? [];
  return localDate && localDate <= currentDate
    ? { localDate, localTime }
    : { localDate: null, localTime: DEFAULT_TIME };
}

/** Gives each draft without a pose the next one of planPoses that the athlete has not assigned. */
function suggestPoses(drafts, planPoses) {
  const unusedPoses = [...planPoses];
  // A plan can repeat a pose, so each assignment uses up one occurrence.
  for (const draft of drafts) {
    const usedIndex = unusedPoses.findIndex((pose) => pose.poseId === draft.pose?.poseId);
    if (usedIndex >= 0) {
      unusedPoses.splice(usedIndex, 1);
    }
  }
  return drafts.map((draft, index) => ({
    ...draft,
    pose: draft.pose ?? unusedPoses.shift() ?? planPoses[index % planPoses.length],
  }));
}

function getSortKey({ localDate, localTime }) {
  return localDate ? Date.parse(`${localDate}T${localTime}Z`) : Number.MIN_SAFE_INTEGER;
}

/** Returns { localDate, drafts } groups, undated first and then oldest first, with a pose on every draft. */
export function groupDrafts(drafts, planPoses) {
  const sortedDrafts = [...drafts].sort((first, second) => getSortKey(first) - getSortKey(second));
  const dates = [...new Set(sortedDrafts.map((draft) => draft.localDate))];
  return dates.map((localDate) => {
    const dateDrafts = sortedDrafts.filter((draft) => draft.localDate === localDate);
    return { localDate, drafts: suggestPoses(dateDrafts, planPoses) };
  });
}
