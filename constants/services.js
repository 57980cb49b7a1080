export const SERVICE_LABELS = {
  installation: 'Installation',
  repair: 'Repair',
  removal: 'Removal',
};
