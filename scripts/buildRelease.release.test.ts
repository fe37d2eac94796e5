import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// `npm run test:release` builds `dist` from `.env.example` before these tests run.
const readOutput = (fileName: string) => readFileSync(path.join('dist', fileName), 'latin1');

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath: string = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
  const sources: string[] = JSON.parse(readOutput(`${bundlePath}.map`)).sources;
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));

  it('holds the release entry point and the app', () => {
    expect(projectSources).toEqual(expect.arrayContaining(['/index.tsx', '/app/App.tsx']));
  });

  it('holds nothing from dev/ or other tooling', () => {
    const toolingPattern = /^\/(dev|testing|e2e|bench|scripts|functions)\/|\.test\./;

    expect(projectSources.filter((source) => toolingPattern.test(source))).toEqual([]);
  });

  it('holds neither expo-router nor a browser library', () => {
    const packagePattern = /node_modules\/(expo-router|react-native-web|html2canvas)\//;

    expect(sources.filter((source) => packagePattern.test(source))).toEqual([]);
  });

  it('holds the configured API URL', () => {
    expect(readOutput(bundlePath).includes('https://api.example.com')).toBe(true);
  });
});

it('refuses to build without a variable, and names it', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [require.resolve('tsx/cli'), '--env-file=.env.example', 'scripts/buildRelease.ts'],
    { encoding: 'utf8', env: { ...process.env, EXPO_PUBLIC_API_URL: '' } },
  );

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL');
});
