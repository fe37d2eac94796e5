import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';

import rainbow from '@lobehub/fluent-emoji-3d/assets/1f308.webp';
import glowingStar from '@lobehub/fluent-emoji-3d/assets/1f31f.webp';
import tree from '@lobehub/fluent-emoji-3d/assets/1f333.webp';
import sunflower from '@lobehub/fluent-emoji-3d/assets/1f33b.webp';
import leaves from '@lobehub/fluent-emoji-3d/assets/1f343.webp';
import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import medal from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import trophy from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f4c5.webp';
import openBook from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import mailbox from '@lobehub/fluent-emoji-3d/assets/1f4ec.webp';
import padlock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import telescope from '@lobehub/fluent-emoji-3d/assets/1f52d.webp';
import beamingFace from '@lobehub/fluent-emoji-3d/assets/1f601.webp';
import smilingFace from '@lobehub/fluent-emoji-3d/assets/1f60a.webp';
import neutralFace from '@lobehub/fluent-emoji-3d/assets/1f610.webp';
import perseveringFace from '@lobehub/fluent-emoji-3d/assets/1f623.webp';
import yawningFace from '@lobehub/fluent-emoji-3d/assets/1f971.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import toolbox from '@lobehub/fluent-emoji-3d/assets/1f9f0.webp';
import stethoscope from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import cloud from '@lobehub/fluent-emoji-3d/assets/26c5.webp';
import type { ImageSourcePropType } from 'react-native';

import type { MilestoneType, Mood } from '@/domain/records';

import { adventureIllustrations } from './adventureIllustrations';

/** Pictures of the app's own states, from Microsoft's Fluent Emoji (MIT). */
export const PICTURES = {
  bell,
  calendar,
  cloud,
  compass,
  glowingStar,
  leaves,
  mailbox,
  openBook,
  padlock,
  partyPopper,
  seedling,
  stethoscope,
  sunflower,

  telescope,
  toolbox,
};

export const MOOD_PICTURES: Record<Mood, ImageSourcePropType> = {
  great: beamingFace,
  good: smilingFace,
  okay: neutralFace,
  tired: yawningFace,
  hard: perseveringFace,
};

export const MILESTONE_PICTURES: Record<MilestoneType, ImageSourcePropType> = {
  firstDone: glowingStar,
  allKinds: rainbow,
  streak7: medal,
  streak30: tree,
  total50: trophy,
};

/** `illustrationId` is undefined for an adventure that this version's catalogue lacks. */
export function getIllustration(illustrationId: string | undefined): ImageSourcePropType {
  return adventureIllustrations[illustrationId ?? ''] ?? compass;
}
