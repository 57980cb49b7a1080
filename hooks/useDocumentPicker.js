import { useMutation } from '@tanstack/react-query';
import { ROUTES } from '../constants/routes';
import { useAdapters } from '../context/AdaptersContext';
import { rootNavigation } from '../navigation/rootNavigation';
import {
  createErrorConverter,
  DocumentFileError,
  prepareFiles,
} from '../utils/documentPreparation';
import { getMaxPageCount } from '../utils/documents';
import { usePendingCaptureKey } from './useCaptureRecovery';

async function launchPicker(documentFiles, source, maxCount) {
  if (source === 'camera') {
    const isGranted = await documentFiles.requestCameraPermission();
    if (!isGranted) throw new DocumentFileError('CAMERA_DENIED');
    return documentFiles.takePhoto().catch(createErrorConverter('CAMERA_FAILED'));
  }
  const result =
    source === 'library' ? documentFiles.pickPhotos(maxCount) : documentFiles.pickFile();
  return result.catch(createErrorConverter('PICKER_FAILED'));
}

function isEnrolmentOpen() {
  return rootNavigation.getRootState().routes.some(({ name }) => name === ROUTES.ENROLMENT);
}

/**
 * A mutation whose variable is a key of DOCUMENT_SOURCES. Unless the user cancels, it calls
 * `onPick` with `earlierFiles` followed by the new files, ready to upload.
 *
 * @param {object} options
 * @param {boolean} [options.isIdScan] Whether the picker belongs to the wizard's ID step.
 */
export function useDocumentPicker({
  type,
  replacesId,
  earlierFiles = [],
  isIdScan,
  limits,
  onPick,
}) {
  const { documentFiles, keyValueStore } = useAdapters();
  const pendingCaptureKey = usePendingCaptureKey();

  async function pickFiles(source) {
    /** @type {import('./useCaptureRecovery').Capture} */
    const capture = {
      type,
      replacesId,
      earlierFiles,
      maxPageCount: getMaxPageCount(type, limits),
      maxBytes: limits.maxDocumentBytes,
      isIdScan,
      isEnrolmentOpen: isEnrolmentOpen(),
    };
    await keyValueStore.setItem(pendingCaptureKey, JSON.stringify(capture));
    const maxCount = capture.maxPageCount - earlierFiles.length;
    const assets = await launchPicker(documentFiles, source, maxCount).finally(() =>
      keyValueStore.removeItem(pendingCaptureKey),
    );
    if (assets.length > 0) onPick(await prepareFiles(documentFiles, assets, capture));
  }

  return useMutation({ mutationFn: pickFiles, meta: { skipsInvalidation: true } });
}
