import { findAdventure, findPack } from './index';

describe('findAdventure', () => {
  it.each([
    { id: 'front-door-safari', kind: 'physical' },
    { id: 'march-in-your-chair', kind: 'physical' },
    { id: 'call-an-old-friend', kind: 'social' },
    { id: 'sketch-your-teapot', kind: 'creative' },
  ])('returns the core adventure $id', ({ id, kind }) => {
    expect(findAdventure(id)).toMatchObject({ id, kind, effort: 'gentle', packId: null });
  });

  it('returns a pack adventure', () => {
    expect(findAdventure('write-your-name-in-cress')?.packId).toBe('garden');
  });

  it('returns undefined for an unknown id', () => {
    expect(findAdventure('unknown-id')).toBeUndefined();
  });
});

describe('findPack', () => {
  it('returns the pack with the given id', () => {
    expect(findPack('memoir')?.name).toBe('Memoir & Legacy');
  });

  it('returns undefined for an unknown id', () => {
    expect(findPack('unknown-id')).toBeUndefined();
  });
});
