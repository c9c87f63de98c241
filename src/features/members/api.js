import { api, definePagedEndpoint } from '../../api';

/** `source` is `{ file }` from the document picker, or `{ text }`. */
function buildListBody({ source, selections }) {
  if (!source.file) {
    return { text: source.text, selections };
  }
  const formData = new FormData();
  formData.append('file', source.file.formDataPart);
  if (selections) {
    formData.append('selections', JSON.stringify(selections));
  }
  return formData;
}

export const {
  useListMembersInfiniteQuery,
  useListMemberCandidatesInfiniteQuery,
  useListClubInvitationsInfiniteQuery,
  useListJoinRequestsInfiniteQuery,
  usePreviewMemberImportMutation,
  useImportMembersMutation,
} = api.injectEndpoints({
  endpoints: (build) => {
    function defineClubList(path) {
      return definePagedEndpoint(build, {
        query: ({ clubId, name }) => ({
          url: `/clubs/${clubId}/${path}`,
          params: { name: name || undefined, limit: 50 },
        }),
        providesTags: ['Members'],
      });
    }

    function defineListUpload(path, invalidatesTags) {
      return build.mutation({
        query: ({ clubId, ...list }) => ({
          url: `/clubs/${clubId}/${path}`,
          method: 'POST',
          body: buildListBody(list),
        }),
        invalidatesTags,
      });
    }

    return {
      listMembers: defineClubList('members'),
      listMemberCandidates: defineClubList('member-candidates'),
      listClubInvitations: defineClubList('invitations'),
      listJoinRequests: defineClubList('join-requests'),
      previewMemberImport: defineListUpload('member-imports/preview', []),
      importMembers: defineListUpload('member-imports', ['Members']),
    };
  },
});
