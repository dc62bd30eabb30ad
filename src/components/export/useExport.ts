import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  exportFiles,
  getExportErrorMessage,
  type ExportedFiles,
  type ExportFormat,
} from '../../modules/export/exportFiles';
import type { ExportJob } from '../../modules/export/exportJob';
import type { ShareService } from '../../modules/export/shareService';

export type Destination = 'share' | 'save';

/** The latest attempt to hand the exported files to the system. */
export interface Delivery {
  readonly destination: Destination;
  readonly result: 'pending' | 'completed' | 'cancelled' | 'failed';
}

export interface ReadyExport {
  readonly status: 'ready';
  readonly format: ExportFormat;
  readonly files: ExportedFiles;
  readonly delivery: Delivery;
}

export type ExportState =
  | { readonly status: 'running'; readonly format: ExportFormat; readonly percent: number }
  | { readonly status: 'failed'; readonly format: ExportFormat; readonly message: string }
  | ReadyExport;

export interface ExportControls {
  /** null before an export starts. */
  readonly state: ExportState | null;
  /** Writes the files, then opens the share sheet. */
  readonly startExport: (format: ExportFormat) => void;
  /** Cancels a running export, or forgets a finished one. */
  readonly resetExport: () => void;
  readonly deliverFiles: (ready: ReadyExport, destination: Destination) => void;
}

async function sendFiles(
  share: ShareService,
  destination: Destination,
  { paths, mimeType }: ExportedFiles,
): Promise<Delivery['result']> {
  try {
    return await (destination === 'save' && share.saveFiles
      ? share.saveFiles(paths, mimeType)
      : share.shareFiles(paths, mimeType));
  } catch {
    return 'failed';
  }
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExport(job: ExportJob): ExportControls {
  const services = useServices();
  const [state, setState] = useState<ExportState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function resetExport(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  async function deliverFiles(
    { format, files }: Pick<ReadyExport, 'format' | 'files'>,
    destination: Destination,
  ): Promise<void> {
    const delivery = { destination, result: 'pending' } as const;
    const pending = { status: 'ready', format, files, delivery } as const;
    setState(pending);
    const result = await sendFiles(services.share, destination, files);
    setState(current =>
      current === pending ? { ...pending, delivery: { destination, result } } : current,
    );
  }

  async function startExport(format: ExportFormat): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    let shownPercent = -1;
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent && !signal.aborted) {
        shownPercent = percent;
        setState({ status: 'running', format, percent });
      }
    };
    onProgress(0);

    try {
      const files = await exportFiles(job, format, services, { onProgress, signal });
      await deliverFiles({ format, files }, 'share');
    } catch (error) {
      if (!signal.aborted) {
        setState({ status: 'failed', format, message: getExportErrorMessage(error) });
      }
    }
  }

  return { state, startExport, resetExport, deliverFiles };
}
