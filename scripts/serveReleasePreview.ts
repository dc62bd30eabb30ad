import { serveReleasePreview } from './releasePreview';

void serveReleasePreview(Number(process.argv[2]));
