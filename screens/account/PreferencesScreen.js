import { StyleSheet } from 'react-native';
import Footnote from '../../components/common/Footnote';
import ListRow from '../../components/common/ListRow';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import ScreenLayout from '../../components/common/ScreenLayout';
import SectionHeader from '../../components/common/SectionHeader';
import Tag from '../../components/common/Tag';
import NewsToggle from '../../components/inbox/NewsToggle';
import PushPermissionNotice, {
  hasPermissionNotice,
} from '../../components/inbox/PushPermissionNotice';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePreferences } from '../../hooks/usePreferences';
import { usePushPermission } from '../../hooks/usePush';

const NEWS_CATEGORIES = [
  {
    category: 'updates',
    title: 'Updates',
    subtitle: 'New centres and hours',
    icon: 'megaphone-outline',
    variant: 'info',
  },
  {
    category: 'newsletters',
    title: 'Newsletters',
    subtitle: 'Tips for using your device',
    icon: 'newspaper-outline',
    variant: 'highlight',
  },
  {
    category: 'promotions',
    title: 'Promotions',
    subtitle: 'Offers and discounts',
    icon: 'pricetag-outline',
    variant: 'warning',
  },
];

export default function PreferencesScreen() {
  const preferencesQuery = usePreferences();
  const { permission, changePermission } = usePushPermission();
  const isOffline = useIsOffline();

  return (
    <ScreenLayout title="Preferences" isRefreshable>
      <SectionHeader title="Your account" />
      <RowGroup>
        <ListRow
          accessible
          icon="shield-checkmark-outline"
          variant="success"
          title="Account notices"
          subtitle="Payments, visits and documents"
        >
          <Tag label="Always on" variant="success" icon="lock-closed" style={styles.tag} />
        </ListRow>
        {permission === 'granted' && (
          <ListRow
            icon="notifications-outline"
            title="Notifications are on"
            subtitle="They never show an amount or a code. Manage them in Settings."
            onPress={changePermission}
          />
        )}
      </RowGroup>
      {hasPermissionNotice(permission) && (
        <PushPermissionNotice permission={permission} onAction={changePermission} />
      )}
      <SectionHeader title="News from your program" />
      <QueryView query={preferencesQuery} subject="your preferences">
        {(preferences) => (
          <>
            <RowGroup>
              {NEWS_CATEGORIES.map((row) => (
                <NewsToggle key={row.category} {...row} isOn={preferences[row.category]} />
              ))}
            </RowGroup>
            <Footnote
              text={
                isOffline
                  ? 'Reconnect to change your preferences.'
                  : 'News comes to your inbox and by email. A change applies from the next message.'
              }
            />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: 6 },
});
