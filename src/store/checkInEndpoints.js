import { countSavedCheckIns } from '../db/checkInRepository';
import { getUnfinishedSession } from '../lib/capture/sessions';
import { getCheckInWithPhotos, listCheckInsWithPhotos } from '../lib/library/checkIns';
import { removeCheckIn } from '../lib/library/deletion';
import {
  callOperation,
  callRepository,
  CHECK_IN_TAGS,
  libraryApi,
  paginateQuery,
} from './libraryApi';

const CHECK_IN_PAGE_SIZE = 8;

async function getLatestCheckIn(services, showId) {
  const [checkIn] = await listCheckInsWithPhotos(services, { showId, limit: 1 });
  return checkIn;
}

export const checkInEndpoints = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getCheckIn: build.query({
      query: callOperation(getCheckInWithPhotos),
      providesTags: CHECK_IN_TAGS,
    }),
    getLatestCheckIn: build.query({
      query: callOperation(getLatestCheckIn),
      providesTags: CHECK_IN_TAGS,
    }),
    getUnfinishedSession: build.query({
      query: callOperation(getUnfinishedSession),
      providesTags: CHECK_IN_TAGS,
    }),
    listCheckIns: build.infiniteQuery({
      ...paginateQuery(callOperation(listCheckInsWithPhotos), CHECK_IN_PAGE_SIZE),
      providesTags: CHECK_IN_TAGS,
    }),
    countSavedCheckIns: build.query({
      query: callRepository(countSavedCheckIns),
      providesTags: ['CheckIn'],
    }),
    removeCheckIn: build.mutation({
      query: callOperation(removeCheckIn),
      invalidatesTags: ['CheckIn', 'Photo'],
    }),
  }),
});

export const {
  useGetCheckInQuery,
  useGetLatestCheckInQuery,
  useGetUnfinishedSessionQuery,
  useListCheckInsInfiniteQuery,
  useCountSavedCheckInsQuery,
  useRemoveCheckInMutation,
} = checkInEndpoints;
