import PagedList from '../../components/common/PagedList';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import TabHeader from '../../components/common/TabHeader';
import MarkAllReadButton from '../../components/inbox/MarkAllReadButton';
import NotificationRow from '../../components/inbox/NotificationRow';
import PushPermissionNotice, {
  hasPermissionNotice,
} from '../../components/inbox/PushPermissionNotice';
import { ROUTES } from '../../constants/routes';
import { useHome } from '../../hooks/useHome';
import { useInbox, useOpenNotification } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { usePushPermission } from '../../hooks/usePush';
import { getInboxGroupTitle } from '../../utils/notifications';

export default function InboxScreen({ navigation }) {
  const inboxQuery = useInbox();
  const unreadCount = useHome().data?.unreadCount;
  const openNotification = useOpenNotification();
  const { permission, changePermission } = usePushPermission();
  const now = useNow();
  const canMarkAllRead = Boolean(inboxQuery.data) && unreadCount > 0;

  return (
    <ScreenLayout
      isScrollable={false}
      header={<TabHeader title="Inbox" action={canMarkAllRead && <MarkAllReadButton />} />}
    >
      <PagedList
        query={inboxQuery}
        subject="your inbox"
        skeleton={<Skeleton rowCount={6} />}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          message: 'Notices about your payments, visits and documents will appear here.',
          actionLabel: 'Choose what you get',
          onAction: () => navigation.navigate(ROUTES.PREFERENCES),
        }}
        header={
          hasPermissionNotice(permission) ? (
            <PushPermissionNotice permission={permission} onAction={changePermission} />
          ) : null
        }
        getGroupTitle={(notification) => getInboxGroupTitle(notification, now)}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            now={now}
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </ScreenLayout>
  );
}
