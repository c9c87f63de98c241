import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { BUNDLE_DIRECTORY, PROJECT_DIRECTORY } from './paths';

export default function buildPreviewBundle() {
  execFileSync(
    process.execPath,
    ['dev/previewServer/buildBundle.js', path.join(BUNDLE_DIRECTORY, 'preview.js')],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    },
  );
}
