import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Kind } from '@/domain/adventure';

/** Wide enough for a tablet; a phone shows the middle. */
export const SCENE_SIZE = { width: 720, height: 140 };

type Dot = [x: number, y: number, radius: number];

interface SceneLayers {
  far: string;
  near: string;
  accents: string;
  dots: Dot[];
}

function drawPine(x: number, y: number, height: number): string {
  const halfWidth = height * 0.36;
  return `M${x} ${y - height}l${halfWidth} ${height}h${halfWidth * -0.8}v6h${halfWidth * -0.4}v-6H${x - halfWidth}Z`;
}

function drawHouse(x: number, width: number, height: number): string {
  const body = `M${x} 128v${-height}l${width / 2} ${-width * 0.36}l${width / 2} ${width * 0.36}V128Z`;
  const windowPane = `M${x + width / 2 - 5} ${134 - height}v11h10v-11Z`;
  return body + windowPane;
}

function drawSparkle(x: number, y: number, size: number): string {
  return `M${x} ${y - size}q0 ${size} ${size} ${size}q${-size} 0 ${-size} ${size}q0 ${-size} ${-size} ${-size}q${size} 0 ${size} ${-size}Z`;
}

function drawDot([x, y, radius]: Dot): string {
  const halfCircle = `a${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}

function drawPennant(x: number, y: number): string {
  return `M${x} ${y}l18 4l-12 16Z`;
}

const GROUND = 'M0 127H720V140H0Z';

const SCENES: Record<Kind, SceneLayers> = {
  physical: {
    far: 'M0 96Q90 62 190 84T380 100T560 88T720 78V140H0Z',
    near: 'M0 116Q110 134 220 114T440 120T720 108V140H0Z',
    accents: [
      drawPine(70, 80, 34),
      drawPine(206, 104, 32),
      drawPine(232, 108, 24),
      drawPine(532, 100, 34),
      drawPine(640, 84, 28),
    ].join(''),
    dots: [[520, 30, 11]],
  },
  mental: {
    far: 'M0 140V104a36 36 0 0 1 62-8a44 44 0 0 1 84 4a30 30 0 0 1 52 2a34 34 0 0 1 62-4a24 24 0 0 1 42 14a20 20 0 0 1 34 28ZM470 140a22 22 0 0 1 24-28a34 34 0 0 1 62-14a40 40 0 0 1 76 0a48 48 0 0 1 88-4V140Z',
    near: GROUND,
    accents: [
      drawSparkle(522, 28, 12),
      drawSparkle(330, 78, 7),
      drawSparkle(90, 36, 9),
      drawSparkle(640, 34, 8),
    ].join(''),
    dots: [
      [500, 56, 2.5],
      [542, 58, 2],
      [150, 28, 2.5],
    ],
  },
  social: {
    far: [
      drawHouse(30, 52, 44),
      drawHouse(96, 44, 30),
      drawHouse(176, 44, 32),
      drawHouse(226, 54, 44),
      drawHouse(286, 40, 26),
      drawHouse(496, 48, 38),
      drawHouse(552, 42, 26),
      drawHouse(620, 56, 46),
    ].join(''),
    near: GROUND,
    accents: [
      drawPennant(470, 8),
      drawPennant(495, 15),
      drawPennant(520, 20),
      drawPennant(546, 23),
      drawPennant(572, 24),
      drawPennant(598, 22),
      drawPennant(624, 18),
      drawPennant(650, 11),
    ].join(''),
    dots: [],
  },
  creative: {
    far: 'M212 127V96h34v31ZM262 127v-10h62v10ZM268 115v-10h50v10ZM504 127v-22q0-8 8-8v-8h12v8q8 0 8 8v22ZM70 127V84h56v43ZM610 127v-12h60v12Z',
    near: GROUND,
    accents:
      'M217 94l-7-26l2-9l5 8l6 27ZM227 94V64l3-8l3 8v30ZM236 94l8-24l6-6l0 8l-8 22Z' +
      drawSparkle(320, 82, 7),
    dots: [
      [516, 34, 10],
      [534, 58, 6],
      [508, 66, 3.5],
      [140, 40, 8],
      [630, 50, 7],
    ],
  },
};

interface Props {
  kind: Kind;
  color: string;
}

/** Hills, clouds, a street or a work table, in one colour at three strengths. */
export function SceneShapes({ kind, color }: Props): ReactElement {
  const { far, near, accents, dots } = SCENES[kind];
  return (
    <G fill={color}>
      <Path d={far} fillOpacity={0.17} fillRule="evenodd" />
      <Path d={near} fillOpacity={0.26} />
      <Path d={accents} fillOpacity={0.36} />
      <Path d={dots.map(drawDot).join('')} fillOpacity={0.24} />
    </G>
  );
}
