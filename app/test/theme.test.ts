import {darkTheme, lightTheme} from '../src/constant/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text keeps a contrast of 4.5 in the %s theme', (_name, {colors, tints}) => {
  const on = (inks, grounds) =>
    inks.flatMap(ink => grounds.map(ground => [colors[ink], colors[ground]]));
  const pairs = [
    ...on(
      [
        'heading',
        'body',
        'secondary',
        'link',
        'activeTab',
        'success',
        'warning',
        'danger',
      ],
      ['page', 'card', 'panel'],
    ),
    ...on(['heading', 'body'], ['quiet']),
    ...on(['onAction'], ['action', 'dangerFill', 'successFill', 'toast']),
    ...on(['onHero'], ['heroStart', 'heroEnd']),
    ...Object.values(tints).map(({ink, fill}) => [ink, fill]),
  ];
  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
