import { listKeepers } from '../db/keeperQueries';
import { preparePreviewFrame } from '../lib/timelapse/frames';
import { callOperation, callRepository, CHECK_IN_TAGS, libraryApi } from './libraryApi';

export const { useListTimelapsePhotosQuery, usePrepareFrameQuery } = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    listTimelapsePhotos: build.query({
      query: callRepository((database, criteria) =>
        listKeepers(database, { ...criteria, isOldestFirst: true }),
      ),
      providesTags: CHECK_IN_TAGS,
    }),
    prepareFrame: build.query({ query: callOperation(preparePreviewFrame) }),
  }),
});
