import {LIMITS} from '../../contract/limits';
import {contrast} from '../../jest/app/contrast';
import {TEXT_ON, THEMES} from '../../styles/themes';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

test.each(THEMES)('all text in $name has a contrast of 4.5', (theme) => {
  const faint = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
    grounds
      .filter(
        (ground) =>
          contrast(channels(theme[text]), channels(theme[ground])) < 4.5,
      )
      .map((ground) => `${text} on ${ground}`),
  );
  expect(faint).toEqual([]);
});

test('there are 16, some dark, and no two have bars alike', () => {
  expect(THEMES).toHaveLength(LIMITS.themes);
  expect(THEMES.filter(({dark}) => dark)).toHaveLength(4);
  const distance = (a, b) =>
    Math.hypot(
      ...channels(a).map((value, index) => value - channels(b)[index]),
    );
  const alike = THEMES.flatMap((a, index) =>
    THEMES.slice(index + 1)
      .filter((b) => distance(a.bar, b.bar) < 30)
      .map((b) => `${a.name} and ${b.name}`),
  );
  expect(alike).toEqual([]);
});
