// These run inside the page, so each stands alone.

/** Scales text as a phone's text-size setting does, which a browser has no switch for. */
export function scaleText(scale: number) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;

  // React Native's limits on scaling never reach the DOM, so they are read from React's tree.
  function limitOf(element) {
    const key = Object.keys(element).find(k => k.startsWith('__reactFiber'));
    for (let node = element[key!]; node; node = node.return) {
      const props = node.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const texts = document.querySelectorAll('[dir=auto], input, textarea');
  const rules = [...texts].map((element, index) => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const grown = (size: string) =>
      `calc(${size} * ${Math.min(scale, limitOf(element))}) !important`;
    element.setAttribute('data-text', String(index));
    return `[data-text="${index}"] {font-size: ${grown(fontSize)}; line-height: ${grown(lineHeight)}}`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'text-scale',
      textContent: rules.join('\n'),
    }),
  );
}

/** Text that runs off the side of the screen, or that is so squeezed that a figure or short word breaks. */
export function textFaults() {
  const LONGEST_UNBREAKABLE = 12;
  const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  const texts = document.createTreeWalker(
    top ?? document.body,
    NodeFilter.SHOW_TEXT,
  );
  const isCutOnPurpose = (element: Element | null) => {
    if (!element) return false;
    const {overflowX, textOverflow} = getComputedStyle(element);
    return (
      overflowX === 'auto' ||
      textOverflow === 'ellipsis' ||
      isCutOnPurpose(element.parentElement)
    );
  };

  const faults: string[] = [];
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const parent = text.parentElement!;
    if (!parent.checkVisibility() || parent.closest('[aria-hidden=true]'))
      continue;
    for (const {0: word, index} of text.data.matchAll(/[^\s\-–/]+/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const {left, right} = range.getBoundingClientRect();
      if ((left < -1 || right > innerWidth + 1) && !isCutOnPurpose(parent))
        faults.push(`off the side: "${word}" in "${text.data}"`);
      if (
        word.length <= LONGEST_UNBREAKABLE &&
        range.getClientRects().length > 1 &&
        !isCutOnPurpose(parent)
      )
        faults.push(`broken: "${word}" in "${text.data}"`);
    }
  }
  return faults;
}

/** Whether a finger can land on it, scrolling to it only where a finger could. */
export function canBeTouched(element: Element) {
  const middle = (of: Element) => {
    const {x, y, width, height} = of.getBoundingClientRect();
    return [x + width / 2, y + height / 2] as const;
  };
  const isHit = () =>
    element.contains(document.elementFromPoint(...middle(element)));
  if (isHit()) return true;

  let scroller = element.parentElement;
  while (scroller && getComputedStyle(scroller).overflowY !== 'auto')
    scroller = scroller.parentElement;
  if (!scroller) return false;
  scroller.scrollTop += middle(element)[1] - middle(scroller)[1];
  return isHit();
}
