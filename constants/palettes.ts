import type { Kind } from '@/domain/adventure';

export interface KindColors {
  text: string;
  fill: string;
  surface: string;
}

export interface Palette extends Record<Kind, KindColors> {
  background: string;
  backgroundGlow: string;
  surface: string;
  surfaceMuted: string;
  divider: string;
  controlBorder: string;
  text: string;
  textSecondary: string;
  primary: string;
  primaryGradientEnd: string;
  onPrimary: string;
  hero: string;
  heroGradientEnd: string;
  onHero: string;
  danger: string;
  warningSurface: string;
  warningText: string;
  scrim: string;
  shadow: string;
  surfaceLocked: string;
}

/** Text reaches 7:1 on its surfaces (10:1 in high contrast); borders and fills reach 3:1. */
export const PALETTES = {
  light: {
    background: '#F5F7FF',
    backgroundGlow: '#E0E7FF',
    surface: '#FFFFFF',
    surfaceMuted: '#EEF2FF',
    divider: '#E2E8F0',
    controlBorder: '#7C8AA0',
    text: '#0F172A',
    textSecondary: '#3F4C61',
    primary: '#4338CA',
    primaryGradientEnd: '#1E40AF',
    onPrimary: '#FFFFFF',
    hero: '#4338CA',
    heroGradientEnd: '#1E40AF',
    onHero: '#FFFFFF',
    danger: '#9F1239',
    warningSurface: '#FEF3C7',
    warningText: '#78350F',
    scrim: 'rgba(2, 6, 23, 0.72)',
    shadow: 'rgba(67, 56, 202, 0.1)',
    surfaceLocked: '#F1F2F5',
    physical: { text: '#065339', fill: '#059669', surface: '#D1FAE5' },
    mental: { text: '#0C4A6E', fill: '#0284C7', surface: '#E0F2FE' },
    social: { text: '#881337', fill: '#E11D48', surface: '#FFE4E6' },
    creative: { text: '#78350F', fill: '#C76A05', surface: '#FEF3C7' },
  },
  dark: {
    background: '#020617',
    backgroundGlow: '#1E1B4B',
    surface: '#111A30',
    surfaceMuted: '#1E2448',
    divider: '#26324B',
    controlBorder: '#71809A',
    text: '#F8FAFC',
    textSecondary: '#C3CDDB',
    primary: '#B4BFFD',
    primaryGradientEnd: '#7DD3FC',
    onPrimary: '#0B1030',
    hero: '#3730A3',
    heroGradientEnd: '#1E3A8A',
    onHero: '#FFFFFF',
    danger: '#FDA4AF',
    warningSurface: '#3B2506',
    warningText: '#FDE68A',
    scrim: 'rgba(0, 0, 0, 0.8)',
    shadow: 'rgba(0, 0, 0, 0.35)',
    surfaceLocked: '#0A1020',
    physical: { text: '#A7F3D0', fill: '#34D399', surface: '#07382D' },
    mental: { text: '#BAE6FD', fill: '#38BDF8', surface: '#0A3350' },
    social: { text: '#FECDD3', fill: '#FB7185', surface: '#4C0F24' },
    creative: { text: '#FDE68A', fill: '#FBBF24', surface: '#43280A' },
  },
  lightHighContrast: {
    background: '#FFFFFF',
    backgroundGlow: '#FFFFFF',
    surface: '#FFFFFF',
    surfaceMuted: '#F1F1F1',
    divider: '#000000',
    controlBorder: '#000000',
    text: '#000000',
    textSecondary: '#000000',
    primary: '#1E1B7A',
    primaryGradientEnd: '#1E1B7A',
    onPrimary: '#FFFFFF',
    hero: '#1E1B7A',
    heroGradientEnd: '#1E1B7A',
    onHero: '#FFFFFF',
    danger: '#70081F',
    warningSurface: '#FFF7D6',
    warningText: '#000000',
    scrim: 'rgba(2, 6, 23, 0.72)',
    shadow: 'transparent',
    surfaceLocked: '#F1F1F1',
    physical: { text: '#00301F', fill: '#00563A', surface: '#E6FBF1' },
    mental: { text: '#002B45', fill: '#004C78', surface: '#EAF6FF' },
    social: { text: '#560019', fill: '#8C0A2E', surface: '#FFEFF1' },
    creative: { text: '#421C00', fill: '#7A3B00', surface: '#FFF7D6' },
  },
  darkHighContrast: {
    background: '#000000',
    backgroundGlow: '#000000',
    surface: '#000000',
    surfaceMuted: '#1A1A1A',
    divider: '#FFFFFF',
    controlBorder: '#FFFFFF',
    text: '#FFFFFF',
    textSecondary: '#FFFFFF',
    primary: '#FFE45C',
    primaryGradientEnd: '#FFE45C',
    onPrimary: '#000000',
    hero: '#1A1A1A',
    heroGradientEnd: '#1A1A1A',
    onHero: '#FFFFFF',
    danger: '#FFC2CB',
    warningSurface: '#241A00',
    warningText: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.8)',
    shadow: 'transparent',
    surfaceLocked: '#1A1A1A',
    physical: { text: '#C6FFE5', fill: '#6EF2BC', surface: '#00211A' },
    mental: { text: '#D6F0FF', fill: '#8AD8FF', surface: '#001D31' },
    social: { text: '#FFDDE2', fill: '#FFA9B6', surface: '#2E0010' },
    creative: { text: '#FFF0B3', fill: '#FFD34D', surface: '#281600' },
  },
} satisfies Record<string, Palette>;

/** The sky and shapes of every scene in the dark palette. */
export const NIGHT_SCENE = { skyTop: '#1E1B4B', skyBottom: '#3B3580', shape: '#A5B4FC' };
