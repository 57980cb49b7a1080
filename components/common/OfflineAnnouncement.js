import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Mounted once, unlike OfflineBanner, so that a screen reader speaks once per lost connection. */
export default function OfflineAnnouncement() {
  useAnnouncement(useIsOffline() ? "You're offline" : null);
  return null;
}
