import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useIncomingLinks } from '../../hooks/useIncomingLinks';
import { useOpenNotification } from '../../hooks/useNotifications';
import { usePushRegistration, usePushTaps, useRefreshOnPush } from '../../hooks/usePush';
import { resolveDeepLink } from '../../navigation/deepLinks';

/** Handles pushes and links while signed in. Mount it after the navigator, which it needs ready. */
export default function PushListener() {
  const openNotification = useOpenNotification();
  const { dismissAll: dismissAllSheets } = useBottomSheetModal();

  function handleOpen(notification) {
    dismissAllSheets();
    openNotification(notification);
  }

  usePushRegistration();
  useRefreshOnPush();
  usePushTaps(handleOpen);
  useIncomingLinks((deepLink) =>
    handleOpen({ id: resolveDeepLink(deepLink).params?.notificationId, deepLink }),
  );

  return null;
}
