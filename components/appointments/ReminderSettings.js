import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useSaveReminderSettings } from '../../hooks/useAppointments';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { COLORS, SPACING, VARIANTS } from '../../styles/tokens';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { getReminderWarning, isReminderPhoneMissing, REMINDER_LEADS } from '../../utils/reminders';
import ErrorNotice from '../common/ErrorNotice';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import ToggleRow from '../common/ToggleRow';
import ChipRow from './ChipRow';

const CHANNELS = {
  email: { title: 'Email', icon: 'mail-outline' },
  sms: { title: 'Text message', icon: 'chatbubble-outline' },
  voice: { title: 'Phone call', icon: 'call-outline' },
};

function getSubtitleProps({ reminderPhone, isSmsStopped }, channel) {
  if (channel === 'email' || !reminderPhone) return {};
  if (channel === 'sms' && isSmsStopped) {
    return {
      subtitle: 'Texts are stopped. Reply START to our last text.',
      subtitleColor: VARIANTS.warning.color,
    };
  }
  return { subtitle: formatPhoneNumber(reminderPhone) };
}

function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Saves each change at once. A failed save restores the stored settings and says why. */
export default function ReminderSettings({ appointment }) {
  const navigation = useNavigation();
  const now = useNow();
  const isOffline = useIsOffline();
  const offeredChannels =
    useProgramSettings().data?.reminderChannels ?? appointment.reminderChannels;
  const saveMutation = useSaveReminderSettings();

  const settings = saveMutation.isPending ? saveMutation.variables : appointment;
  const { reminderLeads } = settings;
  const reminderChannels = offeredChannels.filter((channel) =>
    settings.reminderChannels.includes(channel),
  );
  const displayedAppointment = { ...appointment, reminderChannels, reminderLeads };
  const warning = getReminderWarning(displayedAppointment, now);

  function saveSettings(changes) {
    saveMutation.mutate({
      appointmentId: appointment.id,
      reminderChannels,
      reminderLeads,
      ...changes,
    });
  }

  function toggleLead(leadMinutes) {
    const nextLeads = toggleItem(reminderLeads, leadMinutes);
    if (nextLeads.length > 0) saveSettings({ reminderLeads: nextLeads });
  }

  const leadChips = REMINDER_LEADS.map(({ leadMinutes, label }) => ({
    label,
    role: 'checkbox',
    isSelected: reminderLeads.includes(leadMinutes),
    isDisabled: isOffline,
    onPress: () => toggleLead(leadMinutes),
  }));

  return (
    <>
      <SectionHeader title="Remind me by" detail={isOffline && 'Reconnect to change'} />
      <RowGroup>
        {offeredChannels.map((channel) => (
          <ToggleRow
            key={channel}
            leading={<Icon name={CHANNELS[channel].icon} size={22} color={COLORS.textSecondary} />}
            title={CHANNELS[channel].title}
            {...getSubtitleProps(appointment, channel)}
            isOn={reminderChannels.includes(channel)}
            isDisabled={isOffline}
            onChange={() =>
              saveSettings({ reminderChannels: toggleItem(reminderChannels, channel) })
            }
          />
        ))}
        {reminderChannels.length > 0 && <ChipRow chips={leadChips} style={styles.leads} />}
      </RowGroup>
      <ErrorNotice error={saveMutation.error} />
      {isReminderPhoneMissing(displayedAppointment) && (
        <Notice
          variant="warning"
          message="Texts and calls need your mobile number."
          actionLabel="Add your number"
          onAction={() => navigation.navigate(ROUTES.EDIT_PROFILE)}
        />
      )}
      {warning && <Notice variant="warning" icon="notifications-off" message={warning} />}
    </>
  );
}

const styles = StyleSheet.create({
  leads: { paddingVertical: SPACING.md },
});
