import { useState } from 'react';
import { useSlots } from '../../hooks/useCentres';
import { useNow } from '../../hooks/useNow';
import { openDialler } from '../../services/externalLinks';
import { formatDate } from '../../utils/dates';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { groupSlotsByDay, hasCapacity } from '../../utils/slots';
import MessageCard from '../common/MessageCard';
import QueryFallback from '../common/QueryFallback';
import SectionHeader from '../common/SectionHeader';
import Skeleton from '../common/Skeleton';
import DayStrip from './DayStrip';
import TimeGrid from './TimeGrid';

/** A centre's days and times. `onSelect` receives a slot id, or null when the day changes. */
export default function SlotChooser({ centre, selectedSlotId, currentSlotId, onSelect }) {
  const slotsQuery = useSlots(centre.id);
  const now = useNow();
  const [selectedDate, setSelectedDate] = useState(null);

  if (!slotsQuery.data) {
    const skeleton = <Skeleton blockHeights={[24, 74, 80, 80]} rowCount={0} />;
    return <QueryFallback query={slotsQuery} subject="the open times" skeleton={skeleton} />;
  }

  const days = groupSlotsByDay(slotsQuery.data, now);
  const firstOpenDay = days.find(({ slots }) => slots.some(hasCapacity));
  if (!firstOpenDay) {
    return (
      <MessageCard
        icon="calendar-clear-outline"
        variant="warning"
        title="No open times here"
        message="Call the centre to ask about a cancellation, or change to another centre."
        actionLabel={`Call ${formatPhoneNumber(centre.phone)}`}
        onAction={() => openDialler(centre.phone)}
      />
    );
  }

  // More than one leading full day would push `firstOpenDay` towards or past the screen's edge.
  const listedDays = days.slice(Math.max(days.indexOf(firstOpenDay) - 1, 0));
  const day = listedDays.find(({ date }) => date === selectedDate) ?? firstOpenDay;

  function handleSelection(date, slotId) {
    setSelectedDate(date);
    onSelect(slotId);
  }

  return (
    <>
      <SectionHeader
        title={formatDate(day.date, 'MMMM')}
        detail={`Centre's time (${day.slots[0].timeZoneLabel})`}
      />
      <DayStrip
        days={listedDays}
        selectedDate={day.date}
        onSelect={(date) => handleSelection(date, null)}
      />
      <TimeGrid
        slots={day.slots}
        selectedSlotId={selectedSlotId}
        currentSlotId={currentSlotId}
        onSelect={(slot) => handleSelection(day.date, slot.id)}
      />
    </>
  );
}
