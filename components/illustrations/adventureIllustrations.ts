import aeroplane from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';
import amphora from '@lobehub/fluent-emoji-3d/assets/1f3fa.webp';
import anchor from '@lobehub/fluent-emoji-3d/assets/2693.webp';
import apple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import balletShoes from '@lobehub/fluent-emoji-3d/assets/1fa70.webp';
import balloon from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import basket from '@lobehub/fluent-emoji-3d/assets/1f9fa.webp';
import beads from '@lobehub/fluent-emoji-3d/assets/1f4ff.webp';
import bicycle from '@lobehub/fluent-emoji-3d/assets/1f6b2.webp';
import bird from '@lobehub/fluent-emoji-3d/assets/1f426.webp';
import birthdayCake from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import blownLeaves from '@lobehub/fluent-emoji-3d/assets/1f343.webp';
import bookmark from '@lobehub/fluent-emoji-3d/assets/1f516.webp';
import books from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import bowAndArrow from '@lobehub/fluent-emoji-3d/assets/1f3f9.webp';
import bowling from '@lobehub/fluent-emoji-3d/assets/1f3b3.webp';
import bowlWithSpoon from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import boxingGlove from '@lobehub/fluent-emoji-3d/assets/1f94a.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import bricks from '@lobehub/fluent-emoji-3d/assets/1f9f1.webp';
import bridge from '@lobehub/fluent-emoji-3d/assets/1f309.webp';
import bus from '@lobehub/fluent-emoji-3d/assets/1f68c.webp';
import butter from '@lobehub/fluent-emoji-3d/assets/1f9c8.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f4c5.webp';
import camel from '@lobehub/fluent-emoji-3d/assets/1f42a.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import candle from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import canoe from '@lobehub/fluent-emoji-3d/assets/1f6f6.webp';
import castle from '@lobehub/fluent-emoji-3d/assets/1f3f0.webp';
import cat from '@lobehub/fluent-emoji-3d/assets/1f408.webp';
import chilli from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import circusTent from '@lobehub/fluent-emoji-3d/assets/1f3aa.webp';
import clappingHands from '@lobehub/fluent-emoji-3d/assets/1f44f.webp';
import classicalBuilding from '@lobehub/fluent-emoji-3d/assets/1f3db-fe0f.webp';
import closedBook from '@lobehub/fluent-emoji-3d/assets/1f4d5.webp';
import coat from '@lobehub/fluent-emoji-3d/assets/1f9e5.webp';
import coffee from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import coin from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import crab from '@lobehub/fluent-emoji-3d/assets/1f980.webp';
import crayon from '@lobehub/fluent-emoji-3d/assets/1f58d-fe0f.webp';
import crescentMoon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import crocodile from '@lobehub/fluent-emoji-3d/assets/1f40a.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import crown from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import crystalBall from '@lobehub/fluent-emoji-3d/assets/1f52e.webp';
import daisy from '@lobehub/fluent-emoji-3d/assets/1f33c.webp';
import danceShoe from '@lobehub/fluent-emoji-3d/assets/1f45e.webp';
import desertIsland from '@lobehub/fluent-emoji-3d/assets/1f3dd-fe0f.webp';
import dice from '@lobehub/fluent-emoji-3d/assets/1f3b2.webp';
import dinosaur from '@lobehub/fluent-emoji-3d/assets/1f995.webp';
import dog from '@lobehub/fluent-emoji-3d/assets/1f415.webp';
import door from '@lobehub/fluent-emoji-3d/assets/1f6aa.webp';
import dove from '@lobehub/fluent-emoji-3d/assets/1f54a-fe0f.webp';
import dragon from '@lobehub/fluent-emoji-3d/assets/1f409.webp';
import dress from '@lobehub/fluent-emoji-3d/assets/1f457.webp';
import droplet from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import drum from '@lobehub/fluent-emoji-3d/assets/1f941.webp';
import eagle from '@lobehub/fluent-emoji-3d/assets/1f985.webp';
import ear from '@lobehub/fluent-emoji-3d/assets/1f442.webp';
import envelope from '@lobehub/fluent-emoji-3d/assets/2709-fe0f.webp';
import eye from '@lobehub/fluent-emoji-3d/assets/1f441-fe0f.webp';
import eyes from '@lobehub/fluent-emoji-3d/assets/1f440.webp';
import feather from '@lobehub/fluent-emoji-3d/assets/1fab6.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import fishingRod from '@lobehub/fluent-emoji-3d/assets/1f3a3.webp';
import flag from '@lobehub/fluent-emoji-3d/assets/1f6a9.webp';
import flexedBiceps from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import foot from '@lobehub/fluent-emoji-3d/assets/1f9b6.webp';
import football from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import framedPicture from '@lobehub/fluent-emoji-3d/assets/1f5bc-fe0f.webp';
import frog from '@lobehub/fluent-emoji-3d/assets/1f438.webp';
import gear from '@lobehub/fluent-emoji-3d/assets/2699-fe0f.webp';
import gift from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import giraffe from '@lobehub/fluent-emoji-3d/assets/1f992.webp';
import glassOfMilk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import globe from '@lobehub/fluent-emoji-3d/assets/1f30d.webp';
import goat from '@lobehub/fluent-emoji-3d/assets/1f410.webp';
import handshake from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import headphones from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import herb from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import hibiscus from '@lobehub/fluent-emoji-3d/assets/1f33a.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import house from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import houses from '@lobehub/fluent-emoji-3d/assets/1f3d8-fe0f.webp';
import iceCream from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import jar from '@lobehub/fluent-emoji-3d/assets/1fad9.webp';
import jigsawPiece from '@lobehub/fluent-emoji-3d/assets/1f9e9.webp';
import kite from '@lobehub/fluent-emoji-3d/assets/1fa81.webp';
import knot from '@lobehub/fluent-emoji-3d/assets/1faa2.webp';
import label from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import ledger from '@lobehub/fluent-emoji-3d/assets/1f4d2.webp';
import lemon from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import lightBulb from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import lotus from '@lobehub/fluent-emoji-3d/assets/1fab7.webp';
import loveLetter from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import magnifyingGlass from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import mantelClock from '@lobehub/fluent-emoji-3d/assets/1f570-fe0f.webp';
import microphone from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import milkyWay from '@lobehub/fluent-emoji-3d/assets/1f30c.webp';
import mirror from '@lobehub/fluent-emoji-3d/assets/1fa9e.webp';
import mirrorBall from '@lobehub/fluent-emoji-3d/assets/1faa9.webp';
import musicalScore from '@lobehub/fluent-emoji-3d/assets/1f3bc.webp';
import newspaper from '@lobehub/fluent-emoji-3d/assets/1f4f0.webp';
import numbers from '@lobehub/fluent-emoji-3d/assets/1f522.webp';
import oldKey from '@lobehub/fluent-emoji-3d/assets/1f5dd-fe0f.webp';
import onion from '@lobehub/fluent-emoji-3d/assets/1f9c5.webp';
import openBook from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import openHand from '@lobehub/fluent-emoji-3d/assets/1f590-fe0f.webp';
import owl from '@lobehub/fluent-emoji-3d/assets/1f989.webp';
import paintbrush from '@lobehub/fluent-emoji-3d/assets/1f58c-fe0f.webp';
import palette from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import park from '@lobehub/fluent-emoji-3d/assets/1f3de-fe0f.webp';
import parrot from '@lobehub/fluent-emoji-3d/assets/1f99c.webp';
import pear from '@lobehub/fluent-emoji-3d/assets/1f350.webp';
import pencil from '@lobehub/fluent-emoji-3d/assets/270f-fe0f.webp';
import penguin from '@lobehub/fluent-emoji-3d/assets/1f427.webp';
import penNib from '@lobehub/fluent-emoji-3d/assets/2712-fe0f.webp';
import pianoKeys from '@lobehub/fluent-emoji-3d/assets/1f3b9.webp';
import pickaxe from '@lobehub/fluent-emoji-3d/assets/26cf-fe0f.webp';
import pie from '@lobehub/fluent-emoji-3d/assets/1f967.webp';
import placeSetting from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import playingCard from '@lobehub/fluent-emoji-3d/assets/1f0cf.webp';
import popcorn from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import postbox from '@lobehub/fluent-emoji-3d/assets/1f4ee.webp';
import pottedPlant from '@lobehub/fluent-emoji-3d/assets/1fab4.webp';
import purse from '@lobehub/fluent-emoji-3d/assets/1f45b.webp';
import pushpin from '@lobehub/fluent-emoji-3d/assets/1f4cc.webp';
import questionMark from '@lobehub/fluent-emoji-3d/assets/2753.webp';
import radio from '@lobehub/fluent-emoji-3d/assets/1f4fb.webp';
import railwayTrack from '@lobehub/fluent-emoji-3d/assets/1f6e4-fe0f.webp';
import rocket from '@lobehub/fluent-emoji-3d/assets/1f680.webp';
import rose from '@lobehub/fluent-emoji-3d/assets/1f339.webp';
import ruler from '@lobehub/fluent-emoji-3d/assets/1f4cf.webp';
import sailboat from '@lobehub/fluent-emoji-3d/assets/26f5.webp';
import saltShaker from '@lobehub/fluent-emoji-3d/assets/1f9c2.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import saxophone from '@lobehub/fluent-emoji-3d/assets/1f3b7.webp';
import scales from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import scarf from '@lobehub/fluent-emoji-3d/assets/1f9e3.webp';
import schoolBag from '@lobehub/fluent-emoji-3d/assets/1f392.webp';
import scissors from '@lobehub/fluent-emoji-3d/assets/2702-fe0f.webp';
import scroll from '@lobehub/fluent-emoji-3d/assets/1f4dc.webp';
import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import sewingNeedle from '@lobehub/fluent-emoji-3d/assets/1faa1.webp';
import shell from '@lobehub/fluent-emoji-3d/assets/1f41a.webp';
import shield from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import skis from '@lobehub/fluent-emoji-3d/assets/1f3bf.webp';
import snail from '@lobehub/fluent-emoji-3d/assets/1f40c.webp';
import soap from '@lobehub/fluent-emoji-3d/assets/1f9fc.webp';
import socks from '@lobehub/fluent-emoji-3d/assets/1f9e6.webp';
import spaghetti from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import spanner from '@lobehub/fluent-emoji-3d/assets/1f527.webp';
import speechBalloon from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import spoon from '@lobehub/fluent-emoji-3d/assets/1f944.webp';
import star from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import stopwatch from '@lobehub/fluent-emoji-3d/assets/23f1-fe0f.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import sunBehindCloud from '@lobehub/fluent-emoji-3d/assets/26c5.webp';
import sunflower from '@lobehub/fluent-emoji-3d/assets/1f33b.webp';
import sunrise from '@lobehub/fluent-emoji-3d/assets/1f305.webp';
import target from '@lobehub/fluent-emoji-3d/assets/1f3af.webp';
import teacup from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import teapot from '@lobehub/fluent-emoji-3d/assets/1fad6.webp';
import teddyBear from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import telephone from '@lobehub/fluent-emoji-3d/assets/260e-fe0f.webp';
import television from '@lobehub/fluent-emoji-3d/assets/1f4fa.webp';
import tennis from '@lobehub/fluent-emoji-3d/assets/1f3be.webp';
import tent from '@lobehub/fluent-emoji-3d/assets/26fa.webp';
import theatreMasks from '@lobehub/fluent-emoji-3d/assets/1f3ad.webp';
import thermometer from '@lobehub/fluent-emoji-3d/assets/1f321-fe0f.webp';
import tin from '@lobehub/fluent-emoji-3d/assets/1f96b.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import torch from '@lobehub/fluent-emoji-3d/assets/1f526.webp';
import trainer from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import tree from '@lobehub/fluent-emoji-3d/assets/1f333.webp';
import trophy from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import tulip from '@lobehub/fluent-emoji-3d/assets/1f337.webp';
import turtle from '@lobehub/fluent-emoji-3d/assets/1f422.webp';
import wave from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import wavingHand from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import window from '@lobehub/fluent-emoji-3d/assets/1fa9f.webp';
import worldMap from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import yarn from '@lobehub/fluent-emoji-3d/assets/1f9f6.webp';
import zebra from '@lobehub/fluent-emoji-3d/assets/1f993.webp';
import type { ImageSourcePropType } from 'react-native';

/**
 * Maps each `illustrationId` in the catalogue to a Fluent Emoji 3D image (Microsoft, MIT).
 * The imports are static so that the bundler ships only the images in use.
 */
export const adventureIllustrations: Record<string, ImageSourcePropType> = {
  aeroplane,
  amphora,
  anchor,
  apple,
  balletShoes,
  balloon,
  basket,
  beads,
  bicycle,
  bird,
  birthdayCake,
  blownLeaves,
  bookmark,
  books,
  bowAndArrow,
  bowling,
  bowlWithSpoon,
  boxingGlove,
  bread,
  bricks,
  bridge,
  bus,
  butter,
  calendar,
  camel,
  camera,
  candle,
  canoe,
  castle,
  cat,
  chilli,
  circusTent,
  clappingHands,
  classicalBuilding,
  closedBook,
  coat,
  coffee,
  coin,
  crab,
  crayon,
  crescentMoon,
  crocodile,
  croissant,
  crown,
  crystalBall,
  daisy,
  danceShoe,
  desertIsland,
  dice,
  dinosaur,
  dog,
  door,
  dove,
  dragon,
  dress,
  droplet,
  drum,
  eagle,
  ear,
  envelope,
  eye,
  eyes,
  feather,
  fish,
  fishingRod,
  flag,
  flexedBiceps,
  foot,
  football,
  framedPicture,
  frog,
  gear,
  gift,
  giraffe,
  glassOfMilk,
  globe,
  goat,
  handshake,
  headphones,
  heart,
  herb,
  hibiscus,
  hourglass,
  house,
  houses,
  iceCream,
  jar,
  jigsawPiece,
  kite,
  knot,
  label,
  ledger,
  lemon,
  lightBulb,
  lotus,
  loveLetter,
  magnifyingGlass,
  mantelClock,
  microphone,
  milkyWay,
  mirror,
  mirrorBall,
  musicalScore,
  newspaper,
  numbers,
  oldKey,
  onion,
  openBook,
  openHand,
  owl,
  paintbrush,
  palette,
  pancakes,
  park,
  parrot,
  pear,
  pencil,
  penguin,
  penNib,
  pianoKeys,
  pickaxe,
  pie,
  placeSetting,
  playingCard,
  popcorn,
  postbox,
  pottedPlant,
  purse,
  pushpin,
  questionMark,
  radio,
  railwayTrack,
  rocket,
  rose,
  ruler,
  sailboat,
  saltShaker,
  sandwich,
  saxophone,
  scales,
  scarf,
  schoolBag,
  scissors,
  scroll,
  seedling,
  sewingNeedle,
  shell,
  shield,
  skis,
  snail,
  soap,
  socks,
  spaghetti,
  spanner,
  speechBalloon,
  spoon,
  star,
  stew,
  stopwatch,
  strawberry,
  sunBehindCloud,
  sunflower,
  sunrise,
  target,
  teacup,
  teapot,
  teddyBear,
  telephone,
  television,
  tennis,
  tent,
  theatreMasks,
  thermometer,
  tin,
  tomato,
  torch,
  trainer,
  tree,
  trophy,
  tulip,
  turtle,
  wave,
  wavingHand,
  window,
  worldMap,
  yarn,
  zebra,
};
