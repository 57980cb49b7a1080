import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import ListRow from '../../components/common/ListRow';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SupportLink from '../../components/common/SupportLink';
import TextButton from '../../components/common/TextButton';
import { NOTIFICATION_KINDS } from '../../constants/notificationKinds';
import { ROUTES } from '../../constants/routes';
import { useNotification } from '../../hooks/useNotifications';
import { DATE_FORMATS, formatDate } from '../../utils/dates';

export default function NotificationScreen({ navigation, route }) {
  const notificationQuery = useNotification(route.params.notificationId);

  return (
    <ScreenLayout title="Message">
      <QueryView
        query={notificationQuery}
        subject="this message"
        skeleton={<Skeleton blockHeights={[280]} rowCount={0} />}
      >
        {({ kind, title, body, createdAt }) => (
          <>
            <Card>
              <ListRow
                icon={NOTIFICATION_KINDS[kind].icon}
                variant={NOTIFICATION_KINDS[kind].variant}
                title={NOTIFICATION_KINDS[kind].label}
                subtitle={formatDate(createdAt, DATE_FORMATS.dateTime)}
                style={styles.header}
              />
              <Divider />
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              <AppText selectable style={styles.body}>
                {body}
              </AppText>
            </Card>
            {kind === 'news' ? (
              <TextButton
                label="Choose which news you get"
                onPress={() => navigation.navigate(ROUTES.PREFERENCES)}
              />
            ) : (
              <SupportLink prompt="Questions?" />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 0, paddingVertical: 0 },
  title: { fontSize: 22, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 24 },
});
