import {
  EntityTypes,
  getCalendars,
  requestCalendarPermissions,
  getDefaultCalendarSync,
} from 'expo-calendar';
import { Platform } from 'react-native';

const IS_WRITE_ONLY = true;

async function getTargetCalendar() {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();

  // Android has no default calendar.
  const calendars = await getCalendars(EntityTypes.EVENT);
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  if (writableCalendars.length === 0) throw new Error('no calendar has allowsModifications=true');
  return writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
}

export const calendar = {
  /**
   * Opens the phone's event form, filled in from `event`.
   * @returns {Promise<'denied' | 'saved' | 'closed'>} Android never reports `saved`.
   */
  async addEvent(event) {
    const { granted } = await requestCalendarPermissions(IS_WRITE_ONLY);
    if (!granted) return 'denied';

    const targetCalendar = await getTargetCalendar();
    const { action } = await targetCalendar.addEventWithForm(event);
    return action === 'saved' ? 'saved' : 'closed';
  },
};
