import { useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS } from '../../styles/tokens';
import { describeExpiry, formatMaskedCard, formatSpokenCard } from '../../utils/cards';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import AddCardSheet from './AddCardSheet';
import CardBrandBadge from './CardBrandBadge';
import MethodOptions from './MethodOptions';

/** A row for a RowGroup. `onSelect` receives the id of the chosen or added card. */
export default function SelectedMethodRow({ methods, selectedId, onSelect }) {
  const isOffline = useIsOffline();
  const [openSheetName, setOpenSheetName] = useState(null);
  const method = methods.find(({ id }) => id === selectedId);
  const closeSheet = () => setOpenSheetName(null);

  function handleSelect(methodId) {
    onSelect(methodId);
    closeSheet();
  }

  return (
    <>
      {method ? (
        <ListRow
          aria-label={`Change card, now ${formatSpokenCard(method)}`}
          leading={<CardBrandBadge brand={method.brand} />}
          title={formatMaskedCard(method)}
          subtitle={describeExpiry(method)}
          subtitleColor={method.isExpired ? COLORS.danger : undefined}
          trailing={
            <AppText variant="captionStrong" color={isOffline ? COLORS.textMuted : COLORS.primary}>
              Change
            </AppText>
          }
          disabled={isOffline}
          onPress={() => setOpenSheetName('choose')}
        />
      ) : (
        <ListRow
          aria-label="Add a card"
          icon="add"
          variant={isOffline ? 'neutral' : 'info'}
          title="Add a card"
          subtitle={isOffline ? 'Reconnect to add a card.' : 'Credit or debit'}
          disabled={isOffline}
          onPress={() => setOpenSheetName('add')}
        />
      )}
      <Sheet isOpen={openSheetName === 'choose'} onClose={closeSheet} title="Choose a card">
        <MethodOptions
          methods={methods}
          selectedId={selectedId}
          onSelect={handleSelect}
          onAddPress={() => setOpenSheetName('add')}
        />
      </Sheet>
      <AddCardSheet
        isOpen={openSheetName === 'add'}
        onClose={closeSheet}
        isFirstCard={methods.length === 0}
        onAdded={onSelect}
      />
    </>
  );
}
