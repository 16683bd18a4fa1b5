/** The AsyncStorage keys of the data layer. */
export const STORAGE_KEYS = {
  accessToken: 'rotunda.accessToken',
  queryCache: 'rotunda.queryCache',
  pendingLink: 'rotunda.pendingLink',
  preferences: 'rotunda.preferences',
  draftPrefix: 'rotunda.draft',
};
