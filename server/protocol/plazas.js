/** Location ids of the four plazas, by scene id. The migrations insert the same values. */
export const PLAZA_LOCATION_IDS = {
  central: '00000000-0000-4000-8000-000000000001',
  enterprise: '00000000-0000-4000-8000-000000000002',
  education: '00000000-0000-4000-8000-000000000003',
  creative: '00000000-0000-4000-8000-000000000004',
};
