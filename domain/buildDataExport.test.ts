import { createCompletion } from '@/testing/createCompletion';

import { buildDataExport } from './buildDataExport';
import { toSyncRecord } from './syncRecord';

const NOW = new Date('2027-01-14T09:30:00.000Z');

it('names the app, the format version and the time', () => {
  expect(JSON.parse(buildDataExport([], NOW))).toEqual({
    app: 'Daylark',
    version: 1,
    exportedAt: '2027-01-14T09:30:00.000Z',
    records: [],
  });
});

it('holds a note with markup, quotes, an emoji and a line break as exactly that text', () => {
  const data = createCompletion('2027-01-12', { note: '<b>Tea</b> & "Zoë" 🌷\nThen home' });

  const json = buildDataExport([toSyncRecord({ type: 'completion', data })], NOW);

  expect(JSON.parse(json).records).toEqual([{ type: 'completion', id: data.id, data }]);
});
