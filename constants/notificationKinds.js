export const NOTIFICATION_KINDS = {
  account: { label: 'Account notice', icon: 'shield-checkmark-outline', variant: 'warning' },
  payment: { label: 'Payment', icon: 'card-outline', variant: 'info' },
  appointment: { label: 'Visit', icon: 'calendar-outline', variant: 'success' },
  document: { label: 'Document', icon: 'document-text-outline', variant: 'highlight' },
  news: { label: 'News', icon: 'megaphone-outline', variant: 'info' },
};
