import { execFileSync } from 'node:child_process';
import { ROOT_DIRECTORY, SERVER_BINARY } from './paths';

/** Builds the dev server and the preview. E2E_SKIP_BUILD reuses the last build while a test is edited. */
export default function buildAll(): void {
  if (process.env.E2E_SKIP_BUILD) return;
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, CGO_ENABLED: '0' } };
  execFileSync('go', ['-C', 'apps/server', 'build', '-o', SERVER_BINARY, './dev'], options);
  execFileSync('npm', ['run', 'export', '-w', '@soako/preview'], options);
}
