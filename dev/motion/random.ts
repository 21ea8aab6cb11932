import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  drawUniform: (min: number, max: number) => number;
  /** Mean 0, standard deviation 1. */
  drawGaussian: () => number;
  drawSign: () => -1 | 1;
}

/** Returns a generator whose sequence depends only on the integer `seed`. */
export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawUnit = () => uniformFloat64(generator);
  return {
    drawUniform: (min, max) => min + (max - min) * drawUnit(),
    // Box-Muller transform.
    drawGaussian: () =>
      Math.sqrt(-2 * Math.log(1 - drawUnit())) * Math.cos(2 * Math.PI * drawUnit()),
    drawSign: () => (drawUnit() < 0.5 ? -1 : 1),
  };
}
