/** What waits for an admin or operator. `countField` is a field of `GET /administration/summary`. */
export const REQUEST_QUEUES = [
  { routeName: 'Reports', icon: 'flag-outline', title: 'Reports', countField: 'reportCount' },
  {
    routeName: 'UpgradeRequests',
    icon: 'arrow-up-circle-outline',
    title: 'Upgrade requests',
    countField: 'upgradeRequestCount',
  },
  {
    routeName: 'DeletionRequests',
    icon: 'delete-clock-outline',
    title: 'Deletion requests',
    countField: 'deletionRequestCount',
  },
];

export function countWaitingRequests(summary) {
  return REQUEST_QUEUES.reduce((total, { countField }) => total + summary[countField], 0);
}
