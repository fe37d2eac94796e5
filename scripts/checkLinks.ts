import { adventures } from '@/catalogue';

import { checkLinks, formatReport, getExitCode } from './linkChecker';

async function main(): Promise<void> {
  console.log('Requesting every howToUrl in the catalogue. This takes a few minutes.');
  const results = await checkLinks(adventures);
  console.log(formatReport(results));
  process.exitCode = getExitCode(results);
}

void main();
