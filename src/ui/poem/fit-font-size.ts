const MIN_FONT_SIZE = 12;

export interface FitOptions {
  fontSize: number;
  maxWidth: number;
  maxHeight: number;
}

/** Returns the layout at the largest whole font size, up to `options.fontSize`, that fits. */
export function fitFontSize<Layout extends { width: number; height: number }>(
  options: FitOptions,
  createLayout: (fontSize: number) => Layout,
): Layout {
  for (let fontSize = Math.round(options.fontSize); fontSize > MIN_FONT_SIZE; fontSize -= 1) {
    const layout = createLayout(fontSize);
    if (layout.width <= options.maxWidth && layout.height <= options.maxHeight) {
      return layout;
    }
  }
  return createLayout(MIN_FONT_SIZE);
}
