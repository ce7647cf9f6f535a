const LIGHT = {
  dark: false,
  ink: '#22303c',
  muted: '#454f5b',
  danger: '#b3261e',
  highlight: '#f6e7a6',
  scrim: '#22303c99',
};

const DARK = {
  dark: true,
  ink: '#f1f3f5',
  muted: '#c3c9d1',
  danger: '#ffb4ab',
  highlight: '#574a12',
  scrim: '#000000b3',
};

const theme = (base, name, bar, page, card, accent) => ({
  ...base,
  name,
  bar,
  page,
  card,
  accent,
  onAccent: card,
  track: base.dark ? `${base.ink}30` : page,
  shadow: base.dark ? '#00000066' : `${accent}33`,
});

/** A user's `themeId` is an index here, so the order is fixed. */
export const THEMES = [
  theme(LIGHT, 'sage', '#93b5b3', '#c8dad3', '#f2f6f5', '#0f7a72'),
  theme(LIGHT, 'sky', '#86bdec', '#cde3f6', '#f4f9fe', '#14609f'),
  theme(LIGHT, 'lavender', '#b5a4e3', '#ddd5f2', '#f8f6fd', '#5f42ad'),
  theme(LIGHT, 'rose', '#f0a0b8', '#f8d6e0', '#fef6f8', '#ab2857'),
  theme(LIGHT, 'apricot', '#f5a962', '#fbdcbc', '#fff8f1', '#9c4a06'),
  theme(LIGHT, 'lemon', '#ecd24f', '#f5ecb8', '#fffdf2', '#6f5d00'),
  theme(LIGHT, 'meadow', '#86c974', '#d0e9c6', '#f6fbf3', '#256d1c'),
  theme(LIGHT, 'lagoon', '#4fd0d6', '#bfedee', '#f2fcfc', '#00696f'),
  theme(LIGHT, 'linen', '#c7ae8e', '#e7dac6', '#fbf6ec', '#75502a'),
  theme(LIGHT, 'paper', '#d4d6da', '#ebecee', '#ffffff', '#1d2733'),
  theme(LIGHT, 'coral', '#f58f7d', '#fbd3cb', '#fff6f4', '#a3301a'),
  theme(LIGHT, 'orchid', '#dc92e0', '#f0d3f1', '#fdf5fd', '#8a2591'),
  theme(DARK, 'midnight', '#21386b', '#0d1730', '#1a2748', '#9cc0ff'),
  theme(DARK, 'forest', '#1d4a36', '#0c1d16', '#172f24', '#86dcab'),
  theme(DARK, 'wine', '#5c2138', '#220c15', '#391826', '#f7abd0'),
  theme(DARK, 'ember', '#2b2b2b', '#000000', '#1b1b1b', '#f2bd62'),
];

/** The backgrounds on which each text colour may stand. */
export const TEXT_ON = {
  ink: ['bar', 'page', 'card', 'highlight'],
  muted: ['page', 'card'],
  accent: ['card'],
  danger: ['card'],
  onAccent: ['accent'],
};

/** Cameras need dark on light, in the dark themes too. */
export const QR_COLOURS = {color: LIGHT.ink, backgroundColor: '#ffffff'};
