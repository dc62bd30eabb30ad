import type { PlatformOSType } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { SharedContainer } from '../plugin/sharedContainer';
import type { Spec } from './NativePlugin';
import { phoneFileService } from './phoneFileService';

/** Both iOS targets list it in Laras.entitlements. */
const APP_GROUP = 'group.app.laras';

export function createPhoneSharedContainer(
  platform: PlatformOSType,
  nativePlugin: Pick<Spec, 'renameFile'>,
): SharedContainer {
  let latestChange: Promise<unknown> = Promise.resolve();

  async function getDirectory(): Promise<string> {
    // Android's plug-in runs in the app's own sandbox.
    const root = platform === 'ios' ? await FileSystem.getAppGroupDir(APP_GROUP) : Dirs.DocumentDir;
    return `${root}/sharedContainer`;
  }

  /** Changes run one at a time, so that they apply in order and can share one temporary file. */
  function enqueueChange(applyChange: (directory: string) => Promise<void>): Promise<void> {
    const change = latestChange.then(getDirectory).then(applyChange);
    latestChange = change.catch(() => undefined);
    return change;
  }

  return {
    writeFile: (name, text) =>
      enqueueChange(async directory => {
        // Beside the directory, so that listFiles never returns it.
        const temporaryPath = `${directory}.tmp`;
        await phoneFileService.createDirectory(directory);
        await phoneFileService.writeText(temporaryPath, text);
        nativePlugin.renameFile(temporaryPath, `${directory}/${name}`);
      }),

    removeFile: name =>
      enqueueChange(async directory => {
        if (await FileSystem.exists(`${directory}/${name}`)) {
          await FileSystem.unlink(`${directory}/${name}`);
        }
      }),

    async listFiles() {
      const directory = await getDirectory();
      return (await FileSystem.exists(directory)) ? FileSystem.ls(directory) : [];
    },

    readFile: async name => FileSystem.readFile(`${await getDirectory()}/${name}`, 'utf8'),
  };
}
