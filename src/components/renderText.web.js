const ELLIPSIS_STYLE = { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis' };
const ONE_LINE_STYLE = { whiteSpace: 'nowrap', ...ELLIPSIS_STYLE };
const MULTILINE_STYLE = { display: '-webkit-box', WebkitBoxOrient: 'vertical', ...ELLIPSIS_STYLE };

function addLineLimit(style, numberOfLines) {
  if (!numberOfLines) return style;
  if (numberOfLines === 1) return { ...ONE_LINE_STYLE, ...style };
  return { WebkitLineClamp: numberOfLines, ...MULTILINE_STYLE, ...style };
}

/**
 * Returns a `span` with the layout of React Native's Text. A browser scales and selects all text itself, so
 * `allowFontScaling`, `maxFontSizeMultiplier` and `selectable` concern only Android.
 */
export function renderText({
  isNested,
  className,
  style,
  numberOfLines,
  allowFontScaling,
  maxFontSizeMultiplier,
  selectable,
  ...spanProps
}) {
  if (isNested) return <span className={className} style={style} {...spanProps} />;
  return (
    <span
      dir="auto"
      className={`text ${className}`}
      style={addLineLimit(style, numberOfLines)}
      {...spanProps}
    />
  );
}
