const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** Scripts are off. The frame keeps the portal's origin only so that it can load the fonts. */
export function DocumentFrame({ html, title }) {
  // A new key replaces the frame; changing srcDoc in place would add a browser history entry.
  return (
    <iframe
      key={html}
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={FRAME_STYLE}
    />
  );
}
