import { useEffect, useEffectEvent } from 'react';
import { ROUTES } from '../constants/routes';
import { useAdapters } from '../context/AdaptersContext';
import { useSession } from '../context/SessionContext';
import { rootNavigation } from '../navigation/rootNavigation';
import { showErrorToast } from '../services/feedback';
import { prepareFiles } from '../utils/documentPreparation';

const ID_SCAN_STEP = 3;
const DOCUMENTS_STEP = 4;

/**
 * What the app stores while a picker is open, because Android can kill it during that time.
 *
 * @typedef {object} Capture
 * @property {import('../api/schema').DocumentType} type
 * @property {string} [replacesId]
 * @property {import('../utils/documentPreparation').PreparedFile[]} earlierFiles
 * @property {number} maxPageCount
 * @property {number} maxBytes
 * @property {boolean} [isIdScan]
 * @property {boolean} isEnrolmentOpen
 */

export function usePendingCaptureKey() {
  return `pending-capture-${useSession().session.clientId}`;
}

/** At launch, returns the user to the screen that asked for a photo, with that photo. */
export function useCaptureRecovery(startUpload) {
  const { documentFiles, keyValueStore } = useAdapters();
  const pendingCaptureKey = usePendingCaptureKey();

  function resumeCapture({ type, replacesId, isIdScan, isEnrolmentOpen }, files) {
    if (isIdScan) {
      startUpload({ type, files });
      rootNavigation.navigate(ROUTES.ENROLMENT, { step: ID_SCAN_STEP });
      return;
    }
    if (isEnrolmentOpen) rootNavigation.navigate(ROUTES.ENROLMENT, { step: DOCUMENTS_STEP });
    else rootNavigation.navigate(ROUTES.DOCUMENTS);
    rootNavigation.navigate(ROUTES.DOCUMENT_UPLOAD, { documentType: type, replacesId, files });
  }

  const recoverCapture = useEffectEvent(async () => {
    const capture = JSON.parse(await keyValueStore.getItem(pendingCaptureKey));
    if (!capture) return;
    await keyValueStore.removeItem(pendingCaptureKey);
    const assets = await documentFiles.getPendingPhotos();
    if (assets.length === 0) return;
    resumeCapture(capture, await prepareFiles(documentFiles, assets, capture));
  });

  useEffect(() => {
    recoverCapture().catch(showErrorToast);
  }, []);
}
