/** Draws the plots of docs/adaptive-gain.md by running the tracking pipeline. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { PLOT_FACTORIES } from './plots';
import { renderPlot } from './render-plot';

const OUTPUT_DIRECTORY = 'docs/images';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, createPlot] of Object.entries(PLOT_FACTORIES)) {
  const path = `${OUTPUT_DIRECTORY}/plot-${name}.svg`;
  writeFileSync(path, renderPlot(createPlot()));
  console.log(path);
}
