import Notice from '../common/Notice';

const NOTICES = {
  undetermined: {
    message: "Don't miss a payment or a visit.",
    actionLabel: 'Turn on notifications',
  },
  denied: {
    icon: 'notifications-off-outline',
    message: 'Notifications are off. Everything still arrives in your inbox.',
    actionLabel: 'Open Settings',
  },
};

export function hasPermissionNotice(permission) {
  return permission in NOTICES;
}

export default function PushPermissionNotice({ permission, onAction }) {
  return <Notice icon="notifications-outline" {...NOTICES[permission]} onAction={onAction} />;
}
