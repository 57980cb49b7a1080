export const CLIENT_STATE_TAGS = {
  prospect: { label: 'Not enrolled yet', variant: 'neutral', icon: 'create' },
  enrolled_pending: { label: 'Awaiting installation', variant: 'warning', icon: 'time' },
  installed: { label: 'Device installed', variant: 'success', icon: 'shield-checkmark' },
  suspended: { label: 'Suspended', variant: 'danger', icon: 'pause-circle' },
  closed: { label: 'Account closed', variant: 'neutral', icon: 'archive' },
};

export const OPEN_STATES = ['prospect', 'enrolled_pending', 'installed', 'suspended'];
export const PAYMENT_STATES = ['enrolled_pending', 'installed', 'suspended', 'closed'];
export const ENROLLED_STATES = ['enrolled_pending', 'installed', 'suspended'];
export const INSTALLED_STATES = ['installed', 'suspended'];
