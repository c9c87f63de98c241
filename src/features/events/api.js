import { api, definePagedEndpoint } from '../../api';

export const { useListEventsInfiniteQuery, useListClubEventsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listEvents: definePagedEndpoint(build, {
      query: (params) => ({ url: '/events', params }),
      providesTags: ['Events'],
    }),
    listClubEvents: definePagedEndpoint(build, {
      query: ({ id, period }) => ({ url: `/clubs/${id}/events`, params: { period } }),
      providesTags: ['Events'],
    }),
  }),
});
