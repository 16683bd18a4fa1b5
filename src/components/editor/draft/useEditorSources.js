import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useCurrentUser } from '../../../data/currentUser.js';
import { usePropsQuery } from '../../locationObjects/usePropsQuery.js';
import { useTemplateQuery } from '../api.js';
import { openRecord } from './draftRecords.js';

/** Loads the draft, its template and the prop kit, and returns them as one query for QueryState. */
export function useEditorSources(locationId) {
  const userId = useCurrentUser().id;
  const recordQuery = useQuery({
    // The editor owns the document once it has loaded, so each mount reads it exactly once.
    queryKey: ['draftRecord', locationId, useId()],
    queryFn: () => openRecord(userId, locationId),
    enabled: (query) => query.state.data === undefined,
    gcTime: 0,
  });
  const templateQuery = useTemplateQuery(recordQuery.data?.templateId);
  const propsQuery = usePropsQuery();

  const missingQueries = [recordQuery, templateQuery, propsQuery].filter(({ data }) => !data);
  const failedQueries = missingQueries.filter(({ error }) => error);
  const sources = {
    record: recordQuery.data,
    template: templateQuery.data,
    propsById: propsQuery.data,
  };
  return {
    data: missingQueries.length === 0 ? sources : undefined,
    error: failedQueries[0]?.error,
    isFetching: missingQueries.some(({ isFetching }) => isFetching),
    refetch: () => failedQueries.forEach((query) => query.refetch()),
  };
}
