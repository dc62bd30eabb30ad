import { pickDirectory, saveDocuments } from '@react-native-documents/picker';
import type { PlatformOSType } from 'react-native';
import { AndroidScoped, FileSystem, Util } from 'react-native-file-access';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, ShareService } from '../export/shareService';
import { getPickerResult } from './pickerResult';

function getFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'completed' : 'cancelled';
}

function shareFiles(paths: readonly string[], mimeType: string): Promise<ShareResult> {
  const urls = paths.map(getFileUrl);
  // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
  const attachment = urls.length === 1 ? { url: urls[0] } : { urls };
  return openShareSheet({ ...attachment, type: mimeType });
}

async function saveToPickedDocument(path: string, mimeType: string): Promise<ShareResult> {
  const documents = await getPickerResult(
    saveDocuments({ sourceUris: [getFileUrl(path)], fileName: Util.basename(path), mimeType }),
  );
  if (!documents) {
    return 'cancelled';
  }
  const [{ error }] = documents;
  if (error) {
    throw new Error(`saveDocuments failed for path ${path}: ${error}`);
  }
  return 'completed';
}

async function saveToPickedDirectory(paths: readonly string[]): Promise<ShareResult> {
  const directory = await getPickerResult(pickDirectory({ requestLongTermAccess: false }));
  if (!directory) {
    return 'cancelled';
  }
  for (const path of paths) {
    // `cp` percent-decodes the name twice, and `appendPath` encodes it once.
    const encodedName = encodeURIComponent(Util.basename(path));
    await FileSystem.cp(path, AndroidScoped.appendPath(directory.uri, encodedName));
  }
  return 'completed';
}

/** Android's "save as" dialog takes one file, so several go into a directory. */
function saveFiles(paths: readonly string[], mimeType: string): Promise<ShareResult> {
  return paths.length === 1
    ? saveToPickedDocument(paths[0], mimeType)
    : saveToPickedDirectory(paths);
}

export function createPhoneShareService(platform: PlatformOSType): ShareService {
  return {
    shareFiles,
    shareText: text => openShareSheet({ message: text }),
    saveFiles: platform === 'android' ? saveFiles : null,
  };
}
