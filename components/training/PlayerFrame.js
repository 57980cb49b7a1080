import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import VideoPoster from './VideoPoster';

const ASPECT_RATIO = 16 / 9;

function PlayerMessage({ icon, title, message, children }) {
  const { width } = useWindowDimensions();
  useAnnouncement(title);

  return (
    <VideoPoster style={{ minHeight: width / ASPECT_RATIO }}>
      <Icon name={icon} size={30} color={COLORS.accent} />
      <AppText variant="section" color={COLORS.onDark} isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color={COLORS.onDarkSecondary} isCentered>
        {message}
      </AppText>
      {children}
    </VideoPoster>
  );
}

function ActivePlayer(playerProps) {
  const { VideoPlayer } = useAdapters();
  const [status, setStatus] = useState('loading');

  if (status === 'error') {
    return (
      <PlayerMessage
        icon="warning-outline"
        title="This video didn't play"
        message="Check your connection. Your place is kept."
      >
        <Button
          label="Try again"
          variant="primaryOnDark"
          isCompact
          onPress={() => setStatus('loading')}
          style={styles.retryButton}
        />
      </PlayerMessage>
    );
  }
  return (
    <View style={styles.frame}>
      <VideoPlayer {...playerProps} onStatusChange={setStatus} />
      {status === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading video" style={styles.buffering}>
          <ActivityIndicator color={COLORS.accent} />
          <AppText variant="captionStrong" color={COLORS.onDark}>
            Loading video…
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The player with its buffering, error and offline states. It takes the VideoPlayer's props. */
export default function PlayerFrame(playerProps) {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();

  if (isOffline) {
    return (
      <PlayerMessage
        icon="cloud-offline-outline"
        title="Videos need a connection"
        message="Reconnect to pick up where you left off."
      />
    );
  }
  // Unmounting the player stops playback while another screen covers this one.
  return isFocused ? <ActivePlayer {...playerProps} /> : <View style={styles.frame} />;
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO, backgroundColor: COLORS.navy },
  buffering: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.onDarkBorder,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.navy,
    pointerEvents: 'none',
  },
  retryButton: { minWidth: 140, marginTop: SPACING.sm },
});
