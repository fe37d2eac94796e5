import amphora from '@lobehub/fluent-emoji-3d/assets/1f3fa.webp';
import apple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import balloon from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import birthdayCake from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import bookmark from '@lobehub/fluent-emoji-3d/assets/1f516.webp';
import books from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import bricks from '@lobehub/fluent-emoji-3d/assets/1f9f1.webp';
import candle from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import chilli from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import closedBook from '@lobehub/fluent-emoji-3d/assets/1f4d5.webp';
import cloud from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import coat from '@lobehub/fluent-emoji-3d/assets/1f9e5.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import crab from '@lobehub/fluent-emoji-3d/assets/1f980.webp';
import crayon from '@lobehub/fluent-emoji-3d/assets/1f58d-fe0f.webp';
import crescentMoon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import crown from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import crystalBall from '@lobehub/fluent-emoji-3d/assets/1f52e.webp';
import dog from '@lobehub/fluent-emoji-3d/assets/1f415.webp';
import door from '@lobehub/fluent-emoji-3d/assets/1f6aa.webp';
import drum from '@lobehub/fluent-emoji-3d/assets/1f941.webp';
import electricPlug from '@lobehub/fluent-emoji-3d/assets/1f50c.webp';
import envelope from '@lobehub/fluent-emoji-3d/assets/2709-fe0f.webp';
import eye from '@lobehub/fluent-emoji-3d/assets/1f441-fe0f.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import fishingRod from '@lobehub/fluent-emoji-3d/assets/1f3a3.webp';
import flamingo from '@lobehub/fluent-emoji-3d/assets/1f9a9.webp';
import foot from '@lobehub/fluent-emoji-3d/assets/1f9b6.webp';
import frog from '@lobehub/fluent-emoji-3d/assets/1f438.webp';
import glassOfMilk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import globe from '@lobehub/fluent-emoji-3d/assets/1f30d.webp';
import greenBook from '@lobehub/fluent-emoji-3d/assets/1f4d7.webp';
import headphones from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import kite from '@lobehub/fluent-emoji-3d/assets/1fa81.webp';
import ladder from '@lobehub/fluent-emoji-3d/assets/1fa9c.webp';
import leafFlutteringInWind from '@lobehub/fluent-emoji-3d/assets/1f343.webp';
import lightBulb from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import loveLetter from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import magnifyingGlass from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import musicalKeyboard from '@lobehub/fluent-emoji-3d/assets/1f3b9.webp';
import musicalNote from '@lobehub/fluent-emoji-3d/assets/1f3b5.webp';
import musicalScore from '@lobehub/fluent-emoji-3d/assets/1f3bc.webp';
import newspaper from '@lobehub/fluent-emoji-3d/assets/1f4f0.webp';
import oldKey from '@lobehub/fluent-emoji-3d/assets/1f5dd-fe0f.webp';
import openBook from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import owl from '@lobehub/fluent-emoji-3d/assets/1f989.webp';
import palette from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import pear from '@lobehub/fluent-emoji-3d/assets/1f350.webp';
import pen from '@lobehub/fluent-emoji-3d/assets/1f58a-fe0f.webp';
import penNib from '@lobehub/fluent-emoji-3d/assets/2712-fe0f.webp';
import penguin from '@lobehub/fluent-emoji-3d/assets/1f427.webp';
import placeSetting from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import postalHorn from '@lobehub/fluent-emoji-3d/assets/1f4ef.webp';
import postbox from '@lobehub/fluent-emoji-3d/assets/1f4ee.webp';
import purse from '@lobehub/fluent-emoji-3d/assets/1f45b.webp';
import questionMark from '@lobehub/fluent-emoji-3d/assets/2753.webp';
import radio from '@lobehub/fluent-emoji-3d/assets/1f4fb.webp';
import ruler from '@lobehub/fluent-emoji-3d/assets/1f4cf.webp';
import sailboat from '@lobehub/fluent-emoji-3d/assets/26f5.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import scales from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import scarf from '@lobehub/fluent-emoji-3d/assets/1f9e3.webp';
import scissors from '@lobehub/fluent-emoji-3d/assets/2702-fe0f.webp';
import socks from '@lobehub/fluent-emoji-3d/assets/1f9e6.webp';
import speechBalloon from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import spiral from '@lobehub/fluent-emoji-3d/assets/1f300.webp';
import star from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import stopwatch from '@lobehub/fluent-emoji-3d/assets/23f1-fe0f.webp';
import sunBehindCloud from '@lobehub/fluent-emoji-3d/assets/26c5.webp';
import sunflower from '@lobehub/fluent-emoji-3d/assets/1f33b.webp';
import teacup from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import teapot from '@lobehub/fluent-emoji-3d/assets/1fad6.webp';
import telephone from '@lobehub/fluent-emoji-3d/assets/260e-fe0f.webp';
import theatreMasks from '@lobehub/fluent-emoji-3d/assets/1f3ad.webp';
import thunderstorm from '@lobehub/fluent-emoji-3d/assets/26c8-fe0f.webp';
import topHat from '@lobehub/fluent-emoji-3d/assets/1f3a9.webp';
import torch from '@lobehub/fluent-emoji-3d/assets/1f526.webp';
import turtle from '@lobehub/fluent-emoji-3d/assets/1f422.webp';
import wave from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import wavingHand from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import window from '@lobehub/fluent-emoji-3d/assets/1fa9f.webp';
import zebra from '@lobehub/fluent-emoji-3d/assets/1f993.webp';
import type { ImageSourcePropType } from 'react-native';

/**
 * Maps each `illustrationId` in the catalogue to a Fluent Emoji 3D image (Microsoft, MIT).
 * The imports are static so that the bundler ships only the images in use.
 */
export const adventureIllustrations: Record<string, ImageSourcePropType> = {
  amphora,
  apple,
  balloon,
  birthdayCake,
  bookmark,
  books,
  bricks,
  candle,
  chilli,
  closedBook,
  cloud,
  coat,
  compass,
  crab,
  crayon,
  crescentMoon,
  crown,
  crystalBall,
  dog,
  door,
  drum,
  electricPlug,
  envelope,
  eye,
  fish,
  fishingRod,
  flamingo,
  foot,
  frog,
  glassOfMilk,
  globe,
  greenBook,
  headphones,
  heart,
  hourglass,
  kite,
  ladder,
  leafFlutteringInWind,
  lightBulb,
  loveLetter,
  magnifyingGlass,
  musicalKeyboard,
  musicalNote,
  musicalScore,
  newspaper,
  oldKey,
  openBook,
  owl,
  palette,
  pear,
  pen,
  penNib,
  penguin,
  placeSetting,
  postalHorn,
  postbox,
  purse,
  questionMark,
  radio,
  ruler,
  sailboat,
  sandwich,
  scales,
  scarf,
  scissors,
  socks,
  speechBalloon,
  spiral,
  star,
  stopwatch,
  sunBehindCloud,
  sunflower,
  teacup,
  teapot,
  telephone,
  theatreMasks,
  thunderstorm,
  topHat,
  torch,
  turtle,
  wave,
  wavingHand,
  window,
  zebra,
};
