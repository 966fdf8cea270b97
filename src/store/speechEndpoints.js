import { callOperation, libraryApi } from './libraryApi';

export const { useGetRecognitionSupportQuery } = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getRecognitionSupport: build.query({
      query: callOperation(({ speech }) => speech.getRecognitionSupport()),
      keepUnusedDataFor: 0,
    }),
  }),
});
